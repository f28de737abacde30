import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesAgenda = { invalidates: ['agenda', 'find'] } as const;

export const useChallenge = (id: string) => useQuery('challenges.get', { id });
export const useSendChallenge = () => useAction('challenges.send', changesAgenda);
export const useAccept = () => useAction('challenges.accept', changesAgenda);
export const useClose = (how: 'decline' | 'withdraw') =>
  useAction(`challenges.${how}`, changesAgenda);
export const useCounter = () => useAction('challenges.counter', changesAgenda);
