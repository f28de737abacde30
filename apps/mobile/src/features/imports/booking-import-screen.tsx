import type { BookingImport } from '@clubmatch/contract/imports';
import { addDays } from '@clubmatch/domain/dates';
import { BOOKING_FIELDS, FILE_LIMITS } from '@clubmatch/domain/imports';
import { useTranslation } from 'react-i18next';
import type { Input } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { goBack } from '@/ui/back';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { DateField } from '@/ui/date-fields';
import { Row } from '@/ui/layout';
import { OfflineNote } from '@/ui/offline-banner';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CourtChips } from '../courts/court-choice';
import { BookingList } from './booking-list';
import { CourtMapping } from './court-mapping';
import { FileReading } from './file-reading';
import { ImportFrame } from './import-frame';
import { ProblemList } from './problem-list';
import { previewBookings, useImportBookings } from './queries';
import { RemoveSource } from './remove-source';
import { Tally } from './tally';
import { useUpload } from './upload';

type Choices = Input<'imports.previewBookings'>;

export function BookingImportScreen() {
  const { t } = useTranslation();
  const upload = useUpload<Choices, BookingImport>(previewBookings);
  const action = useImportBookings();
  const { input } = upload;
  const preview = upload.query.data;

  function done({ bookings }: BookingImport) {
    toast(t('imports.bookings.done', { count: bookings.count }));
    goBack();
  }
  const footer = input && preview && !preview.refusal && (
    <>
      <OfflineNote action={action} />
      <Button
        label={t('imports.bookings.save', { count: preview.bookings.count })}
        busy={action.busy || upload.isBehind}
        disabled={action.blocked || preview.coverage.courtIds.length === 0}
        onPress={() => action.attempt(input, done)}
      />
    </>
  );

  return (
    <ImportFrame
      kind="bookings"
      back="/admin/bookings"
      upload={upload}
      footer={input ? footer : <RemoveSource source="bookings" />}
    >
      {(shown) => (
        <>
          {!shown.refusal && <Outcome preview={shown} />}
          <FileReading
            preview={shown}
            fields={BOOKING_FIELDS}
            choices={input ?? {}}
            onChoose={upload.choose}
          />
          <CourtMapping
            names={shown.names}
            courts={shown.courts}
            onMap={(entry) => {
              const others = input?.mapping?.filter(({ name }) => name !== entry.name) ?? [];
              upload.choose({ mapping: [...others, entry] });
            }}
          />
          {!shown.refusal && shown.names.length === 0 && (
            <Banner message={t('imports.bookings.noneAhead')} />
          )}
          {!shown.refusal && (
            <Coverage
              preview={shown}
              chosen={input?.coverage}
              onChange={(change) => upload.choose({ coverage: { ...input?.coverage, ...change } })}
            />
          )}
          <ProblemList problems={shown.problems} />
          <BookingList title={t('imports.bookings.added')} changes={shown} list="added" />
        </>
      )}
    </ImportFrame>
  );
}

/** What the import would do, before any detail of how the file was read. */
function Outcome({ preview }: { preview: BookingImport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { added, removed, bookings, outside, problems, coverage } = preview;
  const besides: [number, string][] = [
    [outside, t('imports.bookings.outside')],
    [problems.rowsLeftOut, t('imports.leftOut')],
  ];
  const dates = { from: format.date(coverage.from), to: format.date(coverage.to) };
  return (
    <>
      <Tally
        figures={[
          [added.count, t('imports.bookings.added')],
          [removed.count, t('imports.bookings.removed')],
          [bookings.count - added.count, t('imports.bookings.unchanged')],
          ...besides.filter(([count]) => count > 0),
        ]}
      />
      {coverage.courtIds.length > 0 && <Text>{t('imports.bookings.dates', dates)}</Text>}
      <BookingList title={t('imports.bookings.toRemove')} changes={preview} list="removed" />
    </>
  );
}

type CoverageProps = {
  preview: BookingImport;
  chosen: Choices['coverage'];
  onChange: (change: Choices['coverage']) => void;
};

function Coverage({ preview, chosen, onChange }: CoverageProps) {
  const { t } = useTranslation();
  const today = useFormat().today();
  // What was just chosen shows at once, before the preview has caught up.
  const { courtIds, from, to } = { ...preview.coverage, ...chosen };
  const lastDay = addDays(today, FILE_LIMITS.daysAhead);
  const setDate = (end: 'from' | 'to') => (date: string) => date && onChange({ [end]: date });
  return (
    <Section title={t('imports.coverage.title')}>
      <Card gap="md">
        <Text color="muted">{t('imports.coverage.explain')}</Text>
        <CourtChips
          label={t('imports.coverage.courts')}
          courts={preview.courts}
          value={courtIds}
          onChange={(chosen) => onChange({ courtIds: chosen })}
        />
        <Row align="flex-start">
          <DateField
            grow
            label={t('imports.coverage.from')}
            value={from}
            min={today}
            max={to}
            onChange={setDate('from')}
          />
          <DateField
            grow
            label={t('imports.coverage.to')}
            value={to}
            min={from}
            max={lastDay}
            onChange={setDate('to')}
          />
        </Row>
        {courtIds.length === 0 && <Banner message={t('refusals.import_covers_nothing')} />}
        {preview.unknownDays > 0 && (
          <Banner message={t('imports.coverage.unknown', { count: preview.unknownDays })} />
        )}
      </Card>
    </Section>
  );
}
