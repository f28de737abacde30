import type { ClubmateSearch } from '@clubmatch/contract/members';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useClubmates = (search: ClubmateSearch) =>
  usePagedQuery('members.clubmates', search, { keepPrevious: true });
export const useClubmate = (id: string | undefined) =>
  useQuery('members.clubmate', id ? { id } : null);
export const useSetFavourite = () => useAction('members.setFavourite');
