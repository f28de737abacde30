import { getLocales } from 'expo-localization';

/** Such as `nl`, the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
