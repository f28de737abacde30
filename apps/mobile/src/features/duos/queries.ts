import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesDuos = { invalidates: ['agenda', 'find', 'partners', 'ratings'] } as const;

export const useDuos = () => useQuery('duos.mine');
export const useInvite = () => useAction('duos.invite', changesDuos);
export const useAnswerInvite = (how: 'accept' | 'decline' | 'withdraw') => useAction(`duos.${how}`, changesDuos);
export const useDissolve = () => useAction('duos.dissolve', changesDuos);
