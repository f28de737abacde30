import * as SecureStore from 'expo-secure-store';

export const device: 'phone' | 'browser' = 'phone';

/** A phone is told its server when the app is built. */
export const serverOrigin = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';

const KEY = 'refreshToken';

// By default an iPhone refuses the token as soon as it is locked, also halfway through a refresh.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokens = {
  read: async () => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string | undefined) =>
    token ? SecureStore.setItemAsync(KEY, token, ACCESS) : SecureStore.deleteItemAsync(KEY),
};

/** Reports the storage keys that another tab changes. A phone runs one copy of the app. */
export const watchOtherTabs: (listener: (key: string) => void) => () => void = () => () => {};
