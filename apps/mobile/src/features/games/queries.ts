import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useGames = (sport: Sport, format: Format) =>
  usePagedQuery('games.list', { sport, format });
export const useGame = (id: string) => useQuery('games.get', { id });
export const useCreateGame = () => useAction('games.create');
export const useJoin = () => useAction('games.join');
export const useLeave = () => useAction('games.leave');
export const useCancelGame = () => useAction('games.cancel');
export const useEditGame = () => useAction('games.edit');
export const useOpenUp = () => useAction('games.openUp');
export const useInvite = () => useAction('games.invite');
export const useRemovePlayer = () => useAction('games.remove');
export const useAskToJoin = () => useAction('games.ask');
export const useGamesAtOtherLevels = (sport: Sport, format: Format) =>
  usePagedQuery('games.list', { sport, format, levels: 'other' });
export const useTogether = (
  wish: { sport: Sport; minutes: number; from: string; memberIds: string[] } | null,
) => useQuery('find.together', wish);
