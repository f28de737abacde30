import type * as Phone from './languages';

// expo-localization also works out number formats, which a slow phone takes a tenth of a second over.
export const deviceLanguages: typeof Phone.deviceLanguages = () =>
  navigator.languages.map((tag) => tag.split('-')[0] ?? null);
