import { spanOf } from '@clubmatch/domain/moments';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { ChallengeCard } from '../challenges/challenge-card';
import { ChatsButton } from '../chat/chat-button';
import { MatchCard } from '../matches/match-card';
import { NotificationBanner } from '../notifications/notification-banner';
import { useAgenda } from './queries';

const Part = ({ title, cards }: { title: string; cards: ReactElement[] }) =>
  cards.length > 0 && <Section title={title}>{cards}</Section>;

export function AgendaScreen() {
  const { t } = useTranslation();
  const query = useAgenda();
  const now = useNow();
  const { challenges = [], matches = [] } = query.data ?? {};

  const challengeCards = (incoming: boolean) =>
    challenges
      .filter((each) => each.incoming === incoming)
      .map((each) => (
        <ChallengeCard
          key={each.id}
          challenge={each}
          onPress={() => router.push(`/challenge/${each.id}`)}
        />
      ));
  const matchCards = (over: boolean) =>
    matches
      .filter((each) => spanOf(each).end <= now === over)
      .map((each) => <MatchCard key={each.id} match={each} linked />);

  return (
    <Screen tab title={t('agenda.title')} action={<ChatsButton />} onRefresh={query.refresh}>
      <NotificationBanner />
      <Loaded query={query}>
        {() =>
          challenges.length + matches.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={t('agenda.emptyTitle')}
              message={t('agenda.emptyMessage')}
              action={{ label: t('availability.toFind'), onPress: () => router.navigate('/find') }}
            />
          ) : (
            <>
              <Part title={t('agenda.incoming')} cards={challengeCards(true)} />
              <Part title={t('agenda.coming')} cards={matchCards(false)} />
              <Part title={t('agenda.outgoing')} cards={challengeCards(false)} />
              <Part title={t('agenda.played')} cards={matchCards(true)} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
