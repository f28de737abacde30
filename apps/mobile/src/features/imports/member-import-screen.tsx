import type { Losses, MemberImport } from '@clubmatch/contract/member-imports';
import { MEMBER_FIELDS, type MemberField } from '@clubmatch/domain/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Input } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { goBack } from '@/ui/back';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Checkbox } from '@/ui/toggles';
import { EntryChanges, EntryRow } from './entry-rows';
import { FileReading } from './file-reading';
import { ImportFrame } from './import-frame';
import { LossLists } from './losses';
import { ProblemList } from './problem-list';
import { previewMembers, useImportMembers, useLastPreview } from './queries';
import { ShortList } from './short-list';
import { Tally } from './tally';
import { useUpload } from './upload';

const hasColumn = ({ layout }: MemberImport, ...fields: MemberField[]) =>
  layout?.columns.some(({ field }) => fields.some((each) => each === field));

export function MemberImportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const upload = useUpload<Input<'imports.previewMembers'>, MemberImport>(previewMembers);
  const [lastPreview, action] = [useLastPreview(), useImportMembers()];
  // The choice is about the people in one preview, so any new preview takes it back.
  const [deactivateIn, setDeactivateIn] = useState<MemberImport>();
  const [losses, setLosses] = useState<Losses>();
  const preview = upload.query.data;
  const deactivateAbsent = preview !== undefined && deactivateIn === preview;
  const input = upload.input && { ...upload.input, deactivateAbsent };

  const save = () =>
    input &&
    action.attempt(input, ({ added, changed, absent }) => {
      const all = changed.count + (deactivateAbsent ? absent.count : 0);
      setLosses(undefined);
      toast(t('imports.members.done', { added: added.count, changed: all }));
      goBack();
    });

  // The preview on screen can be minutes old, and members make plans meanwhile.
  const checkAndSave = () =>
    input &&
    lastPreview.attempt(input, (latest) => {
      if (latest.shutOut.count > 0) setLosses(latest);
      else void save();
    });

  const changes = preview
    ? preview.added.count + preview.changed.count > 0 || deactivateAbsent
    : false;
  const footer = preview && !preview.refusal && (
    <>
      <OfflineNote action={action} />
      <Button
        label={t(changes ? 'imports.members.save' : 'imports.members.nothing')}
        busy={lastPreview.busy || action.busy || upload.isBehind}
        disabled={action.blocked || !changes}
        onPress={checkAndSave}
      />
    </>
  );

  return (
    <ImportFrame kind="members" back="/admin/members" upload={upload} footer={footer}>
      {(shown) => (
        <>
          {!shown.refusal && (
            <Tally
              figures={[
                [shown.added.count, t('imports.members.added')],
                [shown.changed.count, t('imports.members.changed')],
                [shown.unchanged, t('imports.members.unchanged')],
                [shown.problems.rowsLeftOut, t('imports.leftOut')],
              ]}
            />
          )}
          {shown.added.count > 0 && !hasColumn(shown, 'birthDate', 'birthYear', 'age') && (
            <Banner message={t('imports.members.noAges')} />
          )}
          <FileReading
            preview={shown}
            fields={MEMBER_FIELDS}
            choices={upload.input ?? {}}
            onChoose={upload.choose}
          />
          {hasColumn(shown, 'birthYear', 'age') && (
            <Text variant="caption">{t('imports.members.roughAges')}</Text>
          )}
          <ProblemList problems={shown.problems} />
          <EntryChanges {...shown} />
          <ShortList
            title={t('imports.members.absent')}
            list={shown.absent}
            row={(entry) => <EntryRow key={entry.number} entry={entry} />}
          >
            <Checkbox
              label={t('imports.members.deactivateThese')}
              hint={t('imports.members.deactivateTheseHint')}
              value={deactivateAbsent}
              onChange={(on) => setDeactivateIn(on ? shown : undefined)}
            />
          </ShortList>
          {shown.adminsKept.length > 0 && (
            <Banner
              tone="neutral"
              message={t('imports.members.adminsKept', { names: format.list(shown.adminsKept) })}
            />
          )}
          {losses && (
            <Sheet
              title={t('imports.losses.title', { count: losses.shutOut.count })}
              onClose={() => setLosses(undefined)}
              footer={
                <Button
                  variant="danger"
                  label={t('imports.members.confirm')}
                  busy={action.busy}
                  disabled={action.blocked}
                  onPress={save}
                />
              }
            >
              <LossLists {...losses} />
              <Text color="muted">
                {t(losses.plansEnding.count > 0 ? 'imports.losses.told' : 'imports.losses.noPlans')}
              </Text>
            </Sheet>
          )}
        </>
      )}
    </ImportFrame>
  );
}
