import type { Me } from '@clubmatch/contract/members';
import { Redirect, useGlobalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { memberIdOf, useMe, useSession } from '@/client/session';
import { heldInvitation } from '@/features/accounts/invitation';
import { rememberLink, wantedLink } from '@/features/accounts/wanted-link';
import { ScreenStack } from './screen-stack';

/** What a notification or a shared link leads to. It also outlasts setup and an expired sign-in. */
const isPlan = (href: string | null): href is string =>
  /^\/(game|match|challenge|chat|group|date|evening)\//.test(href ?? '');

const isIn = (me: Me) => me.confirmed && me.sports.length > 0;

/** Welcome, Register and Sign in. */
export function SignedOutGate() {
  const { invite } = useGlobalSearchParams<{ invite?: string }>();
  useEffect(() => {
    if (invite) heldInvitation.set(invite);
  }, [invite]);
  if (useSession().status !== 'signedIn') return <ScreenStack />;
  const link = wantedLink.get();
  return <Redirect href={link ?? '/find'} withAnchor={link ? true : undefined} />;
}

/** For a member who has yet to say which sports they play, or to be confirmed. */
export function SetupGate() {
  const session = useSession();
  const [newcomer] = useState(memberIdOf(session));
  if (session.status !== 'signedIn') return <Redirect href="/welcome" />;
  if (!isIn(session.me)) return <ScreenStack key={session.me.id} />;
  if (session.me.id !== newcomer) return <Redirect href="/find" />;
  const link = wantedLink.get();
  return <Redirect href={isPlan(link) ? link : '/availability?first=1'} withAnchor />;
}

export function MemberGate({ children }: { children: ReactNode }) {
  const session = useSession();
  const signedIn = session.status === 'signedIn';
  const isSetUp = signedIn && isIn(session.me);
  useEffect(() => {
    if (isSetUp) rememberLink(null);
  }, [isSetUp]);

  if (!signedIn) return <ToWelcome />;
  if (!isSetUp) return <Redirect href="/setup" />;
  // Nothing that one membership had on screen carries over to the next.
  return <Fragment key={session.me.id}>{children}</Fragment>;
}

function ToWelcome() {
  const session = useSession();
  const reason = session.status === 'signedOut' && session.reason;
  const [href] = useState(useUnstableGlobalHref());
  const comeBack = !reason || (reason === 'signed_out' && isPlan(href));
  useEffect(() => rememberLink(comeBack ? href : null), [comeBack, href]);
  return <Redirect href="/welcome" />;
}

export function AdminGate() {
  return useMe().isAdmin ? <ScreenStack /> : <Redirect href="/find" />;
}
