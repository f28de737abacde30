import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesFind = { invalidates: ['find'] } as const;

export const useAvailability = () => useQuery('availability.get');
export const useSaveException = () => useAction('availability.saveException', changesFind);
export const useRemoveException = () => useAction('availability.removeException', changesFind);
