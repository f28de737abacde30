import { ProfileForm } from '@clubmatch/contract/members';
import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { PhotoField } from './photo-field';
import { useSaveProfile } from './queries';
import { SportsField, asLevel, type SavedLevels } from './sports-field';

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'overline' | 'back' | 'action'> & {
  levels: SavedLevels;
  submitLabel: string;
  onSaved?: () => void;
};

/** The screen that both sets a profile up and edits it. */
export function ProfileFormScreen({ levels, submitLabel, onSaved, ...frame }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const save = useSaveProfile();
  const [saved, setSaved] = useState(false);
  const form = useSchemaForm(ProfileForm, {
    name: me.name,
    sports: me.sports.map(({ sport, selfLevel }) => ({ sport, selfLevel: asLevel(selfLevel) })),
  });
  useLeaveGuard(form.formState.isDirty && !saved);
  // After the guard has been lifted, or it would question the way back.
  useEffect(() => {
    if (saved) onSaved?.();
  }, [saved, onSaved]);
  const submit = form.submit(async (profile) => {
    await save.run(profile);
    setSaved(true);
  });

  return (
    <Screen
      {...frame}
      footer={<FormSubmit form={form} action={save} submitLabel={submitLabel} onSubmit={submit} />}
    >
      <PhotoField />
      <FormText
        form={form}
        name="name"
        label={t('members.displayName')}
        hint={t('members.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormValue form={form} name="sports">
        {(field) => <SportsField {...field} saved={levels} />}
      </FormValue>
    </Screen>
  );
}
