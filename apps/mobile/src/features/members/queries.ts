import type { EntrySearch } from '@clubmatch/contract/members';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useLevels = () => useQuery('members.levels');
export const useSaveProfile = () => useAction('members.saveProfile');
export const useSaveLanguage = () => useAction('members.setLanguage');
export const useSetPhoto = () => useAction('members.setPhoto');
export const useRemovePhoto = () => useAction('members.removePhoto');

export const useEntries = (search: EntrySearch) =>
  usePagedQuery('members.list', search, { keepPrevious: true });
export const useEntry = (federationNo: string) => useQuery('members.entry', { federationNo });
export const useSaveEntry = (isNew: boolean) => useAction(isNew ? 'members.add' : 'members.edit');
export const useRemoveEntry = () => useAction('members.remove');
export const useSetAdmin = () => useAction('members.setAdmin');
export const useSetActive = () => useAction('members.setActive');
export const useRelease = () => useAction('members.release');
export const useHandOverCode = () => useAction('accounts.handOverCode');
export const useConfirmMember = () => useAction('accounts.confirmMember');
