import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { ChatRow } from '../chat/chat-button';
import { ChallengeCard } from './challenge-card';
import { useChallenge } from './queries';

export function ChallengeScreen() {
  const { t } = useTranslation();
  const query = useChallenge(useLocalSearchParams<{ id: string }>().id);
  const matchId = query.data?.matchId;
  return (
    <Screen
      title={t('challenges.title')}
      back="/agenda"
      onRefresh={query.refresh}
      footer={
        matchId && (
          <Button
            label={t('challenges.toMatch')}
            onPress={() => router.push(`/match/${matchId}`)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(challenge) => (
          <>
            <ChallengeCard challenge={challenge} />
            <ChatRow threadId={challenge.threadId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
