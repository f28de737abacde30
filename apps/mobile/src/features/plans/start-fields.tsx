import { PLAN_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { addDays } from '@clubmatch/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { describeFailure } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CourtBadge } from '../courts/court-badge';
import { DayField } from './day-field';
import { type Wanted, useStarts } from './queries';

/** Any start in the coming weeks. The server lists them, since only it knows the club's offset. */
export function useStartChoice({
  near,
  initial,
  ...wanted
}: Wanted & { near?: string; initial?: string }) {
  const format = useFormat();
  const today = format.today();
  const nearDate = near?.slice(0, 10) ?? today;
  const [date, setDate] = useState(
    initial?.slice(0, 10) ??
      addDays(nearDate > today && nearDate < addDays(today, PLAN_DAYS_AHEAD) ? nearDate : today, 1),
  );
  const [named, setTime] = useState(initial && format.time(initial));
  const { data, error } = useStarts(date, wanted);
  const starts = data?.items.filter(({ start }) => start.startsWith(date)) ?? [];
  const later = starts.filter(
    ({ start }) => format.time(start) >= (near ? format.time(near) : '19:00'),
  );
  // Until the member names a time, one with a court is the likelier answer. A named time never shifts.
  const chosen = named
    ? starts.find(({ start }) => format.time(start) === named)
    : (later.find(({ freeCourts }) => freeCourts !== 0) ?? later[0] ?? starts.at(-1));
  const time = named ?? (chosen && format.time(chosen.start));
  const none = data?.items.length === 0;
  return { date, setDate, time, setTime, starts, chosen, error, none, isNamed: Boolean(named) };
}

export function StartFields({ choice }: { choice: ReturnType<typeof useStartChoice> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { chosen, time, starts, error, none } = choice;
  const times = starts.map(({ start }) => format.time(start));
  return (
    <>
      <FieldRow>
        <DayField
          days={PLAN_DAYS_AHEAD + 1}
          label={t('plans.day')}
          value={choice.date}
          onChange={choice.setDate}
        />
        <Select
          grow
          dense
          label={t('challenges.start')}
          options={times.map((value) => ({ value, label: value }))}
          value={time}
          onChange={choice.setTime}
        />
      </FieldRow>
      {chosen ? (
        <Row>
          <CourtBadge free={chosen.freeCourts} />
        </Row>
      ) : starts.length > 0 ? (
        <Banner message={t('plans.timeUnfit', { time })} />
      ) : (
        <Text variant="caption">
          {error ? describeFailure(error) : none ? t('plans.noStarts') : t('app.loading')}
        </Text>
      )}
    </>
  );
}

type SheetProps = Wanted & {
  title: string;
  confirmLabel: string;
  near?: string;
  busy?: boolean;
  onPick: (start: string) => unknown;
  onClose: () => void;
};

export function StartSheet({ title, confirmLabel, busy, onPick, onClose, ...wanted }: SheetProps) {
  const choice = useStartChoice(wanted);
  const start = choice.chosen?.start;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          busy={busy}
          disabled={!start}
          onPress={() => start && onPick(start)}
        />
      }
    >
      <StartFields choice={choice} />
    </Sheet>
  );
}
