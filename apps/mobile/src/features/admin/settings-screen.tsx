import { ClubForm } from '@clubmatch/contract/clubs';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import type { Output } from '@/client/routes';
import { Avatar } from '@/ui/avatar';
import { RowGroup } from '@/ui/card';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { withEdits } from '@/ui/form-edits';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { ListRow } from '@/ui/list-row';
import { PendingScreen } from '@/ui/pending-screen';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { openEntry, personOf } from '../members/entry';
import { useEntries } from '../members/queries';
import { useSaveSettings, useSettings } from '../clubs/queries';
import { ZoneField } from '../clubs/zone-field';

export function SettingsScreen() {
  const { t } = useTranslation();
  const query = useSettings();
  if (query.data) return <SettingsForm settings={query.data} />;
  return <PendingScreen title={t('clubs.settings.title')} back="/admin" query={query} />;
}

type Settings = Output<'clubs.settings'>;

const asTyped = ({ zones: _zones, ...settings }: Settings) => ({
  ...settings,
  contactEmail: settings.contactEmail ?? '',
  bookingUrl: settings.bookingUrl ?? '',
});

function SettingsForm({ settings }: { settings: Settings }) {
  const { t } = useTranslation();
  const save = useSaveSettings();
  const form = useSchemaForm(() => ClubForm, asTyped(settings));
  useLeaveGuard(form.formState.isDirty);
  const submit = form.submit(
    async () => {
      const latest = asTyped(await call('clubs.settings'));
      const saved = withEdits(latest, form.formState.defaultValues, form.getValues());
      await save.run(saved);
      form.reset(saved);
      toast(t('app.saved'));
    },
    { unknown_time_zone: 'zone' },
  );

  return (
    <Screen
      title={t('clubs.settings.title')}
      back="/admin"
      footer={<FormSubmit form={form} action={save} onSubmit={submit} />}
    >
      <FormText form={form} name="name" label={t('clubs.name')} />
      <FormText form={form} name="city" label={t('clubs.city')} />
      <FormText
        form={form}
        name="contactEmail"
        kind="email"
        label={t('clubs.settings.contact')}
        hint={t('clubs.settings.contactHint')}
      />
      <FormText
        form={form}
        name="bookingUrl"
        kind="url"
        label={t('clubs.settings.booking')}
        hint={t('clubs.settings.bookingHint')}
      />
      <FormValue form={form} name="zone">
        {(field) => <ZoneField {...field} zones={settings.zones} />}
      </FormValue>
      <Admins />
    </Screen>
  );
}

function Admins() {
  const { t } = useTranslation();
  const query = useEntries({ filter: 'admins' });
  return (
    <Section title={t('members.filters.admins')}>
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((entry) => (
              <ListRow
                key={entry.federationNo}
                leading={<Avatar person={personOf(entry)} size={36} />}
                title={entry.fullName}
                subtitle={entry.claim ? undefined : t('members.status.unregistered')}
                onPress={() => openEntry(entry)}
              />
            ))}
            <ListRow
              icon={UserPlus}
              title={t('clubs.settings.appoint')}
              subtitle={t('clubs.settings.appointHint')}
              onPress={() => router.push('/admin/members?filter=registered')}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
