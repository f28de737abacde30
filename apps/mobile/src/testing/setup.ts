import { configure } from '@testing-library/react-native';
import type { ReactNode } from 'react';

// React Native loads its parts at first use, which on a busy machine outlasts the default second.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// On Android the picker is a system dialog that draws nothing. Tests fire its `valueChange`.
jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual<typeof import('react')>('react');
  return (props: object) => createElement('View', { ...props, testID: 'date-time-picker' });
});

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: (key: string) => Promise.resolve(values.get(key) ?? null),
    setItemAsync: (key: string, value: string) => Promise.resolve(void values.set(key, value)),
    deleteItemAsync: (key: string) => Promise.resolve(void values.delete(key)),
  };
});

// Legend List draws nothing until it is measured, and Jest measures nothing.
jest.mock('@legendapp/list/react-native', () => jest.requireActual<object>('./whole-list'));

jest.mock('expo-router/react-navigation', () => ({
  usePreventRemove: jest.fn(),
  NavigationContext: jest.requireActual<typeof import('react')>('react').createContext(undefined),
}));
jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual<typeof import('react')>('react');
  const moves = ['push', 'replace', 'navigate', 'back', 'dismiss', 'dismissTo', 'setParams'];
  const router = Object.fromEntries(moves.map((move) => [move, jest.fn()]));
  router.canGoBack = jest.fn(() => true);
  router.canDismiss = jest.fn(() => false);
  return {
    router,
    useRouter: () => router,
    useRoute: () => ({ key: 'screen' }),
    useNavigation: () => ({}),
    useLocalSearchParams: jest.fn(() => ({})),
    useIsFocused: () => true,
    useFocusEffect: (effect: () => void) => useEffect(effect, [effect]),
    Link: ({ children }: { children: ReactNode }) => children,
    Redirect: jest.fn(() => null),
  };
});

jest.mock('@/client/transport', () => ({ send: jest.fn() }));

// SWR ends each request with a two-second timer that cannot be cancelled, and that would keep
// Jest's worker alive after its last file.
const timers: ReturnType<typeof setTimeout>[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, _this, args: Parameters<typeof setTimeout>) {
    const timer = start(...args);
    timers.push(timer);
    return timer;
  },
});
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
