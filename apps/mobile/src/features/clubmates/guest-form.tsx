import { Guest } from '@clubmatch/contract/members';
import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/chip';
import { Field } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { Text } from '@/ui/text';
import { useLevelNames } from '../members/level-names';

type Props = { name: string; onAdd: (guest: Guest) => void; onBack: () => void };

export function GuestForm({ name, onAdd, onBack }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(() => Guest, { name, level: 3 });
  const submit = form.submit(onAdd);
  const levels = useLevelNames().options;
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t('clubmates.guestName')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submit}
      />
      <Field label={t('clubmates.guestLevel')}>
        <FormValue form={form} name="level">
          {(field) => <ChipChoice {...field} label={t('clubmates.guestLevel')} options={levels} />}
        </FormValue>
      </Field>
      <Text variant="caption">{t('clubmates.guestUnrated')}</Text>
      <Button label={t('clubmates.addGuest')} onPress={submit} />
      <Button variant="plain" label={t('clubmates.backToClubmates')} onPress={onBack} />
    </>
  );
}
