import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesAgenda = { invalidates: ['agenda', 'find', 'matches'] } as const;

export const useMatch = (id: string) => useQuery('matches.get', { id });
export const useCallOff = (how: 'cancel' | 'callOff') => useAction(`matches.${how}`, changesAgenda);
export const useRecordCourt = () => useAction('matches.recordCourt', changesAgenda);
export const useProposeMove = () => useAction('matches.proposeMove', changesAgenda);
export const useAnswerMove = () => useAction('matches.answerMove', changesAgenda);
export const useChoosePartner = () => useAction('matches.choosePartner', changesAgenda);
