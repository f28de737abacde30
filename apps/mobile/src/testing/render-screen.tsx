import type { Me } from '@clubmatch/contract/members';
import type { Language } from '@clubmatch/domain/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { mutate, SWRConfig } from 'swr';
import { online } from '@/client/connection';
import { refusalError, Unreachable, type Refusal } from '@/client/failure';
import { enter } from '@/client/me';
import { outbox } from '@/client/outbox';
import type { Input, Output, Route } from '@/client/routes';
import { endSession, keepTokens, session, SessionContext } from '@/client/session';
import { useStore } from '@/client/store';
import { send } from '@/client/transport';
import { i18n } from '@/i18n/language';
import { Overlays } from '@/ui/overlays';
import { dismissToast } from '@/ui/toast';

export const tom: Me = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Tom Visser',
  photoId: null,
  confirmed: true,
  isAdmin: false,
  language: 'en',
  sports: [
    { sport: 'tennis', selfLevel: 3 },
    { sport: 'padel', selfLevel: 3 },
  ],
  club: {
    id: '00000000-0000-4000-8000-0000000000c1',
    name: 'TV De Smash',
    contactEmail: null,
    bookingUrl: null,
    now: '2027-01-06T12:00:00+01:00',
  },
};

type FakeApi = { [R in Route]?: (input: Input<R>) => Output<R> | Promise<Output<R>> };

type Options = {
  api?: FakeApi;
  /** Changes to Tom, or null for nobody signed in. */
  me?: Partial<Me> | null;
  params?: Record<string, string>;
  language?: Language;
  offline?: boolean;
};

/** Lets a route of the fake API say no. */
export function refuse(code: Refusal['code'], details?: Omit<Refusal, 'code'>): never {
  throw refusalError({ code, ...details });
}

export const setOnline = (isOnline: boolean) => act(() => online.set(isOnline));

const noRetries = { onErrorRetry() {}, loadingTimeout: 0 };

function Providers({ children }: { children: ReactNode }) {
  return (
    <SessionContext value={useStore(session)}>
      <SWRConfig value={noRetries}>{children}</SWRConfig>
      <Overlays root />
    </SessionContext>
  );
}

/** Renders a screen on the real client, with only the network replaced. */
export async function renderScreen(screen: ReactElement, options: Options = {}) {
  const me = { ...tom, ...options.me };
  const api: FakeApi = { 'members.me': () => me, ...options.api };
  jest.mocked(send).mockImplementation(async (route, input) => {
    if (!online.get()) throw new Unreachable();
    const answer = api[route] as ((input: unknown) => Promise<never>) | undefined;
    if (!answer) throw new Error(`The fake API has no answer for ${route}`);
    return answer(input);
  });
  jest.mocked(useLocalSearchParams).mockReturnValue(options.params ?? {});
  online.set(!options.offline);
  await i18n.changeLanguage(options.language ?? 'en');
  await endSession(undefined);
  if (options.me !== null) {
    await keepTokens({ accessToken: 'access' });
    await enter(me);
    await outbox.open(me.id);
  }
  const view = render(screen, { wrapper: Providers });
  await act(() => Promise.resolve());
  return view;
}

afterEach(async () => {
  cleanup();
  dismissToast();
  await outbox.open(null);
  await endSession(undefined);
  await mutate(() => true, undefined, { revalidate: false });
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
