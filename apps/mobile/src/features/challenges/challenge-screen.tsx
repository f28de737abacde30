import type { Challenge } from '@clubmatch/contract/challenges';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { Button } from '@/ui/button';
import { PlanScreen } from '../plans/plan-screen';
import { ChatRow } from '../chat/chat-button';
import { MatchButton } from '../matches/match-button';
import { ChallengeCard } from './challenge-card';
import { openCompose } from './open-compose';
import { useChallenge } from './queries';
import { asOf } from './as-of';

export function ChallengeScreen() {
  const { t } = useTranslation();
  const query = useChallenge(useLocalSearchParams<{ id: string }>().id);
  const now = useNow();
  const current = query.data && asOf(query.data, now);
  return (
    <PlanScreen
      title={t('challenges.title')}
      query={query}
      status={
        current && {
          label: t(`challenges.status.${current.status}`),
          good: current.status === 'accepted',
        }
      }
      footer={current && current.status !== 'pending' && <NextButton challenge={current} />}
    >
      {(challenge) => (
        <>
          <ChallengeCard challenge={challenge} />
          <ChatRow threadId={challenge.threadId} />
        </>
      )}
    </PlanScreen>
  );
}

function NextButton({
  challenge: { matchId, status, sport, format, opponentId },
}: {
  challenge: Challenge;
}) {
  const { t } = useTranslation();
  if (matchId) return <MatchButton matchId={matchId} />;
  return status === 'expired' ? (
    <Button
      label={t('challenges.again')}
      onPress={() => openCompose({ sport, format, opponent: opponentId })}
    />
  ) : (
    <Button label={t('challenges.findAnother')} onPress={() => router.dismissTo('/find')} />
  );
}
