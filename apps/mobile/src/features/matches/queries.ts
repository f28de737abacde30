import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesAgenda = { invalidates: ['agenda', 'find'] } as const;

export const useMatch = (id: string) => useQuery('matches.get', { id });
export const useCallOff = (how: 'cancel' | 'callOff') => useAction(`matches.${how}`, changesAgenda);
export const useRecordCourt = () => useAction('matches.recordCourt', changesAgenda);
