import type { Format, Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';
import { useAgenda } from '../plans/queries';

/** Never queued, since who and what is free may have changed by the time it would be sent. */
function useOnlineOnly<How extends 'send' | 'counter' | 'accept'>(how: How) {
  const { t } = useTranslation();
  const blockedNote = t(how === 'accept' ? 'challenges.pickOnline' : 'challenges.sendOnline');
  return useAction(`challenges.${how}` as const, { blockedNote });
}

export const useChallenge = (id: string) => useQuery('challenges.get', { id });
export const useSharedMoments = (id: string, sport: Sport, format: Format) =>
  useQuery('find.moments', { id, sport, format });
export const useSendChallenge = () => useOnlineOnly('send');
export const useCounter = () => useOnlineOnly('counter');
export const useAccept = () => useOnlineOnly('accept');
export const useClose = (how: 'decline' | 'withdraw') => useAction(`challenges.${how}`);

/** Looks up the one pending challenge that there can be with an opponent. */
export function usePendingWith(sport: Sport) {
  const pending = useAgenda().data?.challenges;
  return (opponentId: string) =>
    pending?.find((each) => each.sport === sport && each.opponentId === opponentId);
}
