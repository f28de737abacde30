import { Linking } from 'react-native';

/** A phone without a mail app refuses. The address is on screen, so nothing is lost. */
export const writeTo = (address: string) =>
  Linking.openURL(`mailto:${encodeURI(address)}`).catch(() => {});
