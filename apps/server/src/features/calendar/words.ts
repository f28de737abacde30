import type { Language } from '@clubmatch/domain/languages';

const en = { and: ' and ', against: 'vs', formerMember: 'Former member' };

/** A calendar app shows an event as the server worded it. */
export const words: Record<Language, typeof en> = {
  en,
  nl: { and: ' en ', against: 'tegen', formerMember: 'Oud-lid' },
};
