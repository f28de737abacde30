import type { Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const useAvailability = () => useQuery('availability.get');
export const useSaveException = () => useAction('availability.saveException');
export const useRemoveException = () => useAction('availability.removeException');
export const useDemand = (sport: Sport) => useQuery('find.demand', { sport });
