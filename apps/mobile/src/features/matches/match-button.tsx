import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';

/** Leads from a challenge or an open game to the match that it became. */
export function MatchButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  return (
    <Button label={t('challenges.toMatch')} onPress={() => router.navigate(`/match/${matchId}`)} />
  );
}
