import { EntryForm, type Entry } from '@clubmatch/contract/members';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-fields';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { withEdits } from '@/ui/form-edits';
import { FormSheet } from '@/ui/form-sheet';
import { toast } from '@/ui/toast';
import { useSaveEntry } from './queries';

const asTyped = (entry: Entry | undefined) => ({
  federationNo: entry?.federationNo ?? '',
  fullName: entry?.fullName ?? '',
  email: entry?.email ?? '',
  birthDate: entry?.birthDate ?? '',
});

/** Adds to the club's list or, given an entry, changes it. */
export function EntrySheet({ entry, onClose }: { entry?: Entry; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSaveEntry(!entry);
  const form = useSchemaForm(() => EntryForm, asTyped(entry));
  const submit = form.submit(
    async ({ fullName }) => {
      const latest = entry && (await call('members.entry', { federationNo: entry.federationNo }));
      await save.run(withEdits(asTyped(latest), form.formState.defaultValues, form.getValues()));
      onClose();
      toast(entry ? t('app.saved') : t('members.list.added', { name: fullName }));
    },
    { number_listed: 'federationNo', born_in_future: 'birthDate' },
  );

  return (
    <FormSheet
      title={t(entry ? 'members.entry.edit' : 'members.list.add')}
      form={form}
      action={save}
      onSubmit={submit}
      onClose={onClose}
    >
      {!entry && (
        <FormText form={form} name="federationNo" kind="digits" label={t('members.federationNo')} />
      )}
      <FormText
        form={form}
        name="fullName"
        label={t('members.entry.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('accounts.email')}
        hint={t('members.entry.emailHint')}
      />
      <FormValue form={form} name="birthDate">
        {(field) => (
          <>
            <DateField
              {...field}
              label={t('members.entry.birthDate')}
              hint={t('members.entry.birthDateHint')}
              max={format.today()}
            />
            {field.value ? (
              <Button
                variant="plain"
                label={t('members.entry.clearBirthDate')}
                onPress={() => field.onChange('')}
              />
            ) : null}
          </>
        )}
      </FormValue>
    </FormSheet>
  );
}
