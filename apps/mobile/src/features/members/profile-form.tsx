import { ProfileForm } from '@clubmatch/contract/members';
import { genders } from '@clubmatch/domain/genders';
import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { ChipChoice } from '@/ui/chip';
import { Field } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { PendingScreen } from '@/ui/pending-screen';
import { Screen } from '@/ui/screen';
import { useConfirmGivingUp } from './giving-up';
import { PhotoField } from './photo-field';
import { editedProfile, type Profile } from './profile-edits';
import { useLevels, useSaveProfile } from './queries';
import { SportsField, useStartOf, type SavedLevels } from './sports-field';

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'overline' | 'back' | 'action'> & {
  submitLabel: string;
  onSaved?: () => void;
};

/** The screen that both sets a profile up and edits it. */
export function ProfileFormScreen(props: Props) {
  const query = useLevels();
  if (query.data) return <Form {...props} levels={query.data} />;
  return <PendingScreen {...props} query={query} />;
}

function Form({ levels, submitLabel, onSaved, ...frame }: Props & { levels: SavedLevels }) {
  const { t } = useTranslation();
  const me = useMe();
  const save = useSaveProfile();
  const confirmGivingUp = useConfirmGivingUp();
  const [saved, setSaved] = useState(false);
  const startOf = useStartOf(levels);
  const [opened] = useState<Profile>({
    name: me.name,
    gender: levels.gender,
    sports: me.sports.map(({ sport }) => startOf(sport)),
  });
  const form = useSchemaForm(() => ProfileForm, opened);
  useLeaveGuard(form.formState.isDirty && !saved);
  // After the guard has been lifted, or it would question the way back.
  useEffect(() => {
    if (saved) onSaved?.();
  }, [saved, onSaved]);
  const submit = form.submit(async (profile) => {
    const unticked = opened.sports
      .map(({ sport }) => sport)
      .filter((sport) => !profile.sports.some((kept) => kept.sport === sport));
    if (!(await confirmGivingUp(unticked))) return;
    // A first profile is saved whole: what the list filled in is not on the server yet.
    await save.run(
      opened.sports.length > 0 ? await editedProfile(opened, form.getValues()) : profile,
    );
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
        {(field) => <SportsField {...field} saved={levels} checked={form.formState.isSubmitted} />}
      </FormValue>
      <FormValue form={form} name="gender">
        {({ value, onChange }) => (
          <Field label={t('members.gender')} hint={t('members.genderHint')}>
            <ChipChoice
              label={t('members.gender')}
              options={[...genders, 'none' as const].map((each) => ({
                value: each,
                label: t(`members.genders.${each}`),
              }))}
              value={value ?? 'none'}
              onChange={(chosen) => onChange(chosen === 'none' ? null : chosen)}
            />
          </Field>
        )}
      </FormValue>
    </Screen>
  );
}
