import type { Language } from '@clubmatch/domain/languages';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useInviteOptions = () => useQuery('invitations.options');
export const useNameSearch = () => useAction('invitations.search');
export const useInviteToGame = () => useAction('invitations.toGame');
export const useInviteToChallenge = () => useAction('invitations.toChallenge');
export const useSentInvites = () => useQuery('invitations.sent');
export const useWithdrawInvite = () => useAction('invitations.withdraw');

export const useMailing = () => useQuery('invitations.mailing');
export const useUndelivered = () => usePagedQuery('invitations.undelivered', {});
export const usePreview = (language: Language) =>
  useQuery('invitations.preview', { language }, { keepPrevious: true });
export const useSendTest = () => useAction('invitations.sendTest');
export const useSendInvitations = () => useAction('invitations.send');
export const useRemind = () => useAction('invitations.remind');
export const useCancelSending = () => useAction('invitations.cancel');
export const useAllowByName = () => useAction('invitations.allowByName');
