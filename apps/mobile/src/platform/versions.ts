import Constants from 'expo-constants';

/** A phone app is installed and renewed by its store. */
export const versions = {
  /** Told to the server, which may find it too old. */
  installed: Constants.expoConfig?.version,
  keepForOffline: () => {},
  hasNewer: () => Promise.resolve(false),
  switchToNewer: () => {},
};
