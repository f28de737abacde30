/** A phone app is installed and renewed by its store. */
export const versions = {
  keepForOffline: () => {},
  hasNewer: () => Promise.resolve(false),
  switchToNewer: () => {},
};
