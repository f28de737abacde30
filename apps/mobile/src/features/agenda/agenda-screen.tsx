import { router, useIsFocused } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { ChatsButton } from '../chat/chat-button';
import { GroupsButton } from '../groups/in-agenda';
import { EndedPlans, InboxButton } from '../notifications/agenda-notices';
import { NotificationBanner } from '../notifications/notification-banner';
import { useMarkSeen } from '../notifications/seen';
import { AddResultButton } from '../results/score-buttons';
import { partNames, useAgendaParts } from './parts';

export function AgendaScreen() {
  const { t } = useTranslation();
  const { query, parts } = useAgendaParts();
  const filled = partNames.filter((name) => parts[name].length > 0);
  const isShown = useIsFocused();
  // A card's key is the id of its subject.
  useMarkSeen(
    ({ needsAnswer, subjectId }) =>
      isShown && needsAnswer && parts.incoming.some(({ key }) => key === subjectId),
  );

  return (
    <Screen
      tab
      title={t('agenda.title')}
      action={<AddResultButton />}
      header={
        <Row wrap>
          <InboxButton />
          <ChatsButton />
          <GroupsButton />
        </Row>
      }
      onRefresh={query.refresh}
    >
      <EndedPlans />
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
