import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const useMatch = (id: string) => useQuery('matches.get', { id });
export const useCallOff = (how: 'cancel' | 'callOff') => useAction(`matches.${how}`);
export const useRecordCourt = () => useAction('matches.recordCourt');
export const useProposeMove = () => useAction('matches.proposeMove');
export const useAnswerMove = () => useAction('matches.answerMove');
export const useChoosePartner = () => useAction('matches.choosePartner');
export const useDropOut = () => useAction('games.dropOut');
export const useRepeat = () => useAction('games.repeat');
