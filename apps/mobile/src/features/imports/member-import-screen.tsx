import type { ImportedEntry, MemberImport } from '@clubmatch/contract/imports';
import { MEMBER_FIELDS } from '@clubmatch/domain/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Input } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { goBack } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { Checkbox } from '@/ui/toggles';
import { FileReading } from './file-reading';
import { ImportFrame } from './import-frame';
import { ProblemList } from './problem-list';
import { previewMembers, useImportMembers } from './queries';
import { ShortList } from './short-list';
import { Tally } from './tally';
import { useUpload } from './upload';

const BACK = '/admin/members';

export function MemberImportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const upload = useUpload<Input<'imports.previewMembers'>, MemberImport>(previewMembers);
  const action = useImportMembers();
  // The choice is about the people in one preview, so any new preview takes it back.
  const [deactivateIn, setDeactivateIn] = useState<MemberImport>();
  const { input } = upload;
  const report = upload.query.data;
  const deactivateAbsent = report !== undefined && deactivateIn === report;

  async function save({ absent, changed, added }: MemberImport) {
    const count = absent.count;
    const sure =
      !deactivateAbsent ||
      (await confirm({
        title: t('imports.members.deactivate', { count }),
        message: t('imports.members.deactivateHint'),
        confirmLabel: t('imports.members.confirm'),
        danger: true,
      }));
    if (!input || !sure) return;
    await action.attempt({ ...input, deactivateAbsent }, () => {
      const all = changed.count + (deactivateAbsent ? count : 0);
      toast(t('imports.members.done', { added: added.count, changed: all }));
      goBack(BACK);
    });
  }

  const changes = report
    ? report.added.count + report.changed.count > 0 || deactivateAbsent
    : false;
  const footer = report && !report.refusal && (
    <>
      <OfflineNote action={action} />
      <Button
        label={t(changes ? 'imports.members.save' : 'imports.members.nothing')}
        busy={action.busy || upload.isBehind}
        disabled={action.blocked || !changes}
        onPress={() => save(report)}
      />
    </>
  );

  const details = ({ number, email, birthDate, active }: ImportedEntry) =>
    [number, email, birthDate && format.date(birthDate), !active && t('imports.members.inactive')]
      .filter(Boolean)
      .join(' · ');
  const entryRow = (entry: ImportedEntry) => (
    <ListRow key={entry.number} title={entry.name} subtitle={details(entry)} />
  );

  return (
    <ImportFrame kind="members" back={BACK} upload={upload} footer={footer}>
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
          <FileReading
            report={shown}
            fields={MEMBER_FIELDS}
            choices={input ?? {}}
            onChoose={upload.choose}
          />
          <ProblemList problems={shown.problems} />
          <ShortList title={t('imports.members.added')} list={shown.added} row={entryRow} />
          <ShortList
            title={t('imports.members.changed')}
            list={shown.changed}
            row={(change) => <Change key={change.after.number} {...change} />}
          />
          <ShortList title={t('imports.members.absent')} list={shown.absent} row={entryRow}>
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
        </>
      )}
    </ImportFrame>
  );
}

function Change({ before, after }: MemberImport['changed']['items'][number]) {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = (entry: ImportedEntry) => ({
    name: entry.name,
    email: entry.email,
    birthDate: entry.birthDate && format.date(entry.birthDate),
    active: t(entry.active ? 'imports.members.active' : 'imports.members.inactive'),
  });
  const [was, is] = [shown(before), shown(after)];
  const lines = (['name', 'email', 'birthDate', 'active'] as const)
    .filter((field) => was[field] !== is[field])
    .map((field) =>
      was[field] ? `${was[field]} → ${is[field]}` : `${t(`imports.field.${field}`)}: ${is[field]}`,
    );
  return <ListRow title={after.name} subtitle={lines.join('\n')} />;
}
