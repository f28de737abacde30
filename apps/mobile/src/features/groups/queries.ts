import type { Format, Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useGroups = () => useQuery('groups.list', undefined);
export const useSeekingGroups = (sport: Sport, format: Format) =>
  usePagedQuery('groups.seeking', { sport, format });
export const useGroup = (id: string, key?: string) =>
  useQuery('groups.get', { id, ...(key && { key }) });
export const useGroupResults = (id: string) => usePagedQuery('groups.results', { id });
export const useGroupDate = (id: string) => useQuery('groups.date', { id });
export const useMatchToRepeat = (id: string | undefined) =>
  useQuery('matches.get', id ? { id } : null);

export const useCreateGroup = () => useAction('groups.create');
export const useChangeGroup = () => useAction('groups.change');
export const useSetGroupState = () => useAction('groups.setState');
export const useInviteToGroup = () => useAction('groups.invite');
export const useJoinGroup = () => useAction('groups.join');
export const useSetMember = () => useAction('groups.setMember');
export const useRemoveMember = () => useAction('groups.remove');
export const useAnswer = () => useAction('groups.answer');
export const useSettleShort = () => useAction('groups.settleShort');
export const useSetSkipped = () => useAction('groups.setSkipped');
export const useMoveDate = () => useAction('groups.move');
