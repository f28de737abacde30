import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { useMe, useSession } from '@/client/session';
import { createStore } from '@/client/store';
import { ScreenStack } from './screen-stack';

/** The link that somebody followed before they had signed in. */
const wanted = createStore<string | null>(null);

/** What a notification or a shared link leads to. It also outlasts setup and an expired sign-in. */
const isPlan = (href: string | null): href is string =>
  /^\/(game|match|challenge|chat)\//.test(href ?? '');

/** Welcome, Register and Sign in. */
export function SignedOutGate() {
  if (useSession().status !== 'signedIn') return <ScreenStack />;
  const link = wanted.get();
  return <Redirect href={link ?? '/find'} withAnchor={link ? true : undefined} />;
}

/** For a member who has yet to say which sports they play. */
export function SetupGate() {
  const session = useSession();
  if (session.status !== 'signedIn') return <Redirect href="/welcome" />;
  if (session.me.sports.length === 0) return <ScreenStack />;
  const link = wanted.get();
  return <Redirect href={isPlan(link) ? link : '/availability?first=1'} withAnchor />;
}

export function MemberGate({ children }: { children: ReactNode }) {
  const session = useSession();
  const signedIn = session.status === 'signedIn';
  const isSetUp = signedIn && session.me.sports.length > 0;
  useEffect(() => {
    if (isSetUp) wanted.set(null);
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
  useEffect(() => wanted.set(comeBack ? href : null), [comeBack, href]);
  return <Redirect href="/welcome" />;
}

export function AdminGate() {
  return useMe().isAdmin ? <ScreenStack /> : <Redirect href="/find" />;
}
