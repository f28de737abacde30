import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';
import { changesPlans } from '../plans/queries';

export const useMatch = (id: string) => useQuery('matches.get', { id });
export const useCallOff = (how: 'cancel' | 'callOff') => useAction(`matches.${how}`, changesPlans);
export const useRecordCourt = () => useAction('matches.recordCourt', changesPlans);
export const useProposeMove = () => useAction('matches.proposeMove', changesPlans);
export const useAnswerMove = () => useAction('matches.answerMove', changesPlans);
export const useChoosePartner = () => useAction('matches.choosePartner', changesPlans);
export const useDropOut = () => useAction('games.dropOut', changesPlans);
export const useRepeat = () => useAction('games.repeat', changesPlans);
