import { words } from './words';

/** The beginnings of the keys that the web app's first download can show. */
const FIRST = [
  'app.',
  'offline.',
  'refusals.signed_out',
  'refusals.membership_inactive',
  'refusals.server_error',
  'accounts.welcome.',
  'accounts.demo.',
  'accounts.signIn.title',
  'accounts.register.title',
  'clubs.interest.title',
  'members.language',
  'safety.rules.title',
  'safety.privacy.title',
];

const firstOf = (tree: object, path = ''): object =>
  Object.fromEntries(
    Object.entries(tree).flatMap(([name, branch]: [string, string | object]) => {
      const key = typeof branch === 'string' ? path + name : `${path}${name}.`;
      if (FIRST.some((start) => key.startsWith(start))) return [[name, branch]];
      const leadsThere = typeof branch !== 'string' && FIRST.some((start) => start.startsWith(key));
      return leadsThere ? [[name, firstOf(branch, key)]] : [];
    }),
  );

/** A build has these worked out beforehand, so that they do not bring all other words along. */
export const firstWords = { en: firstOf(words.en), nl: firstOf(words.nl) };
