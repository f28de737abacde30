import type { ClubmateSearch } from '@clubmatch/contract/members';
import { usePagedQuery } from '@/client/query';

export const useClubmates = (search: ClubmateSearch) =>
  usePagedQuery('members.clubmates', search, { keepPrevious: true });
