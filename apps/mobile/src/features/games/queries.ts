import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesAgenda = { invalidates: ['agenda', 'find', 'matches'] } as const;

export const useGames = (sport: Sport, format: Format) => useQuery('games.list', { sport, format });
export const useGame = (id: string) => useQuery('games.get', { id });
export const useCreateGame = () => useAction('games.create', changesAgenda);
export const useJoin = () => useAction('games.join', changesAgenda);
export const useLeave = () => useAction('games.leave', changesAgenda);
export const useCancelGame = () => useAction('games.cancel', changesAgenda);
export const useDropOut = () => useAction('games.dropOut', changesAgenda);
export const useRepeat = () => useAction('games.repeat', changesAgenda);
