import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { ChatsButton } from '../chat/chat-button';
import { NotificationBanner } from '../notifications/notification-banner';
import { partNames, useAgendaParts } from './parts';

export function AgendaScreen() {
  const { t } = useTranslation();
  const { query, parts } = useAgendaParts();
  const filled = partNames.filter((name) => parts[name].length > 0);

  return (
    <Screen tab title={t('agenda.title')} action={<ChatsButton />} onRefresh={query.refresh}>
      <NotificationBanner />
      <Loaded query={query}>
        {() =>
          filled.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={t('agenda.emptyTitle')}
              message={t('agenda.emptyMessage')}
              action={{ label: t('availability.toFind'), onPress: () => router.navigate('/find') }}
            />
          ) : (
            filled.map((name) => (
              <Section key={name} title={t(`agenda.${name}`)}>
                {parts[name]}
              </Section>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
