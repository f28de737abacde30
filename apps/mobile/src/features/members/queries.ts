import type { EntrySearch } from '@clubmatch/contract/members';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

const showsMe = { invalidates: ['find', 'ratings', 'availability'] } as const;
const showsProgress = { invalidates: ['clubs'] } as const;

export const useLevels = () => useQuery('members.levels');
export const useSaveProfile = () => useAction('members.saveProfile', showsMe);
export const useSaveLanguage = () => useAction('members.setLanguage');
export const useSetPhoto = () => useAction('members.setPhoto', showsMe);
export const useRemovePhoto = () => useAction('members.removePhoto', showsMe);

export const useEntries = (search: EntrySearch) =>
  usePagedQuery('members.list', search, { keepPrevious: true });
export const useEntry = (federationNo: string) => useQuery('members.entry', { federationNo });
export const useSaveEntry = (isNew: boolean) =>
  useAction(isNew ? 'members.add' : 'members.edit', showsProgress);
export const useRemoveEntry = () => useAction('members.remove', showsProgress);
export const useSetAdmin = () => useAction('members.setAdmin', showsProgress);
export const useSetActive = () => useAction('members.setActive', showsProgress);
export const useRelease = () => useAction('members.release', showsProgress);
export const useHandOverCode = () => useAction('accounts.handOverCode', showsProgress);
