import type { Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesFind = { invalidates: ['find'] } as const;

export const useAvailability = () => useQuery('availability.get');
export const useSaveException = () => useAction('availability.saveException', changesFind);
export const useRemoveException = () => useAction('availability.removeException', changesFind);
export const useDemand = (sport: Sport) => useQuery('find.demand', { sport });
