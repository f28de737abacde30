import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const useRegisterInterest = () => useAction('clubs.registerInterest');
export const useInvitation = () => useQuery('clubs.invitation');
export const useRenewInvitation = () => useAction('clubs.renewInvitation');
export const useSettings = () => useQuery('clubs.settings');
export const useSaveSettings = () => useAction('clubs.saveSettings');
