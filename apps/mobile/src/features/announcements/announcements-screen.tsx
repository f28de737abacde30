import { AnnouncementForm } from '@clubmatch/contract/announcements';
import { MAX_ANNOUNCEMENT, MAX_PINNED_DAYS } from '@clubmatch/domain/announcements';
import { addDays } from '@clubmatch/domain/dates';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { DateField } from '@/ui/date-fields';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Screen } from '@/ui/screen';
import { useClubSports } from '@/ui/sport-picker';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { AnnouncementCard } from './pinned';
import { usePinned, usePostAnnouncement, useRemoveAnnouncement } from './queries';

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = usePinned();
  const remove = useRemoveAnnouncement();
  const [isWriting, setWriting] = useState(false);
  const question = {
    title: t('announcements.removeQuestion'),
    message: t('announcements.removeEffect'),
    confirmLabel: t('announcements.remove'),
    danger: true,
  };
  return (
    <Screen
      title={t('announcements.title')}
      back="/admin"
      onRefresh={query.refresh}
      footer={<Button label={t('announcements.new')} onPress={() => setWriting(true)} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Megaphone}
              title={t('announcements.empty')}
              message={t('announcements.effect')}
            />
          ) : (
            items.map((one) => (
              <AnnouncementCard key={one.id} announcement={one}>
                <Text variant="caption">
                  {t('announcements.pinnedTo', { date: format.day(one.pinnedUntil) })}
                </Text>
                <Button
                  variant="secondary"
                  label={t('announcements.remove')}
                  disabled={remove.blocked}
                  onPress={async () => (await confirm(question)) && remove.attempt({ id: one.id })}
                />
              </AnnouncementCard>
            ))
          )
        }
      </Loaded>
      {isWriting && <AnnouncementSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}

function AnnouncementSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const sports = useClubSports();
  const post = usePostAnnouncement();
  const clientId = useClientId();
  const form = useSchemaForm(() => AnnouncementForm, {
    text: '',
    sport: null,
    pinnedUntil: addDays(today, 2),
  });
  const submit = form.submit(
    async (values) => {
      await clientId.send((id) => post.run({ ...values, id }));
      onClose();
      toast(t('announcements.posted'));
    },
    { pin_date_invalid: 'pinnedUntil' },
  );
  const audiences = [
    { value: 'all' as const, label: t('announcements.wholeClub') },
    ...sports.map((value) => ({ value, label: t(`sport.${value}`) })),
  ];
  return (
    <FormSheet
      title={t('announcements.new')}
      form={form}
      action={post}
      submitLabel={t('announcements.post')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="text"
        multiline
        maxLength={MAX_ANNOUNCEMENT}
        label={t('announcements.text')}
        hint={t('announcements.effect')}
      />
      <FormValue form={form} name="sport">
        {({ value, onChange }) => (
          <ChipChoice
            label={t('announcements.audience')}
            options={audiences}
            value={value ?? 'all'}
            onChange={(chosen) => onChange(chosen === 'all' ? null : chosen)}
          />
        )}
      </FormValue>
      <FormValue form={form} name="pinnedUntil">
        {(field) => (
          <DateField
            {...field}
            label={t('announcements.until')}
            min={today}
            max={addDays(today, MAX_PINNED_DAYS)}
          />
        )}
      </FormValue>
    </FormSheet>
  );
}
