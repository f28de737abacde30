import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const useDuos = () => useQuery('duos.mine');

/** The other member of one's duo, which singles has no use for. */
export const usePartner = (sport: Sport, format: Format) =>
  useQuery('duos.mine', format === 'doubles' ? undefined : null).data?.duos.find(
    (duo) => duo.sport === sport,
  )?.partner;

export const useInvite = () => useAction('duos.invite');
export const useAnswerInvite = (how: 'accept' | 'decline' | 'withdraw') => useAction(`duos.${how}`);
export const useDissolve = () => useAction('duos.dissolve');
