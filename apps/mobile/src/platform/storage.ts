import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values that outlast a restart. */
export const storage = {
  async get<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
  },
  set: (key: string, value: unknown) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key: string) => AsyncStorage.removeItem(key),
  async keys(prefix: string) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
};

export type Storage = typeof storage;
