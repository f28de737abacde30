import type { MailedProof, Tokens } from '@clubmatch/contract/accounts';
import { DEMO_PATH, type DemoGuide } from '@clubmatch/contract/demo';
import useSWR from 'swr';
import { useAction } from '@/client/action';
import { call } from '@/client/api';
import { isUnreachable } from '@/client/failure';
import { useQuery } from '@/client/query';
import { serverUrl } from '@/client/server-address';
import { session } from '@/client/session';
import { signOut, startSession } from '@/client/sign-in';
import { i18n, setLanguage } from '@/i18n/language';
import { device } from '@/platform/device';

export const useMailClaimCode = () => useAction('accounts.mailClaimCode');
export const useResetOptions = () => useQuery('accounts.resetOptions');
export const useCanMail = () => useResetOptions().data?.canMail ?? false;
export const useRequestSignInMail = () => useAction('accounts.requestSignInMail');
export const useRequestReset = () => useAction('accounts.requestReset');

export const useClubOfGame = (id: string | undefined) =>
  useQuery('invitations.clubOfGame', id ? { id } : null);

export const useAccount = () => useQuery('accounts.get');
export const useChangeEmail = () => useAction('accounts.changeEmail');
export const useChangePassword = () => useAction('accounts.changePassword');
export const useEndSignIn = () => useAction('accounts.endSignIn');
export const useEndOtherSignIns = () => useAction('accounts.endOtherSignIns');
export const useDownload = () => useAction('accounts.download');

export const useClubs = () => useQuery('accounts.clubs');
export const useJoinClub = () => useAction('accounts.joinClub');
export const useRemoveMember = () => useAction('accounts.removeMember');
export const useMoveMember = () => useAction('accounts.moveMember');
export const useConfirm = () => useAction('accounts.confirm');

async function fetchGuide(path: string) {
  const response = await fetch(serverUrl(path));
  return response.ok ? ((await response.json()) as DemoGuide) : null;
}

/** Nothing on a real server. */
export const useDemoGuide = () => useSWR(DEMO_PATH, fetchGuide, { revalidateOnFocus: false }).data;

type Credentials = { email: string; password: string };

async function signInWith(getTokens: () => Promise<Tokens>) {
  // A mailed link can be opened while somebody else is signed in, whose sign-in must end.
  if (session.get().status === 'signedIn') await signOut({ keepUnsent: true });
  await startSession(await getTokens());
}

export const signIn = (credentials: Credentials) =>
  signInWith(() => call('accounts.signIn', { ...credentials, device }));

/** A member gets the language that they chose, whatever this device speaks. */
export async function speakMembersLanguage() {
  const current = session.get();
  if (current.status === 'signedIn') await setLanguage(current.me.language);
}

export const signInAsMyself = (credentials: Credentials) =>
  signIn(credentials).then(speakMembersLanguage);

export const signInByMail = (proof: MailedProof) =>
  signInWith(() => call('accounts.signInByMail', { ...proof, device })).then(speakMembersLanguage);

type Form = { setError: (name: 'root', error: { message: string }) => void };

/** For `.catch`. Signing in is tried even when the app thinks it is offline, and has its own words for that. */
export const showUnreachable = (form: Form) => (error: unknown) => {
  if (!isUnreachable(error)) throw error;
  form.setError('root', { message: i18n.t('accounts.unreachable') });
};
