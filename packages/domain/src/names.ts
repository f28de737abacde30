/** What a member may call themselves, and what stands in for a name that is not shown. */
import type { Language } from './languages';

/** Stands for a member on the other side of a block. */
export const NEUTRAL_NAME: Record<Language, string> = { nl: 'Clubgenoot', en: 'Clubmate' };

export const FORMER_MEMBER: Record<Language, string> = { nl: 'Oud-lid', en: 'Former member' };

/** What the product itself writes where a name would stand. */
const LABELS = [
  ...Object.values(NEUTRAL_NAME),
  ...Object.values(FORMER_MEMBER),
  ...['Clubmatch', 'Message removed', 'Bericht verwijderd'],
  ...['Admin', 'Club admin', 'Beheerder', 'Clubbeheer', 'Operator'],
];
/** These are also somebody's first name, so they are refused only as a whole name. */
const SHORT_LABELS = ['you', 'jij'];

/** Hangul fillers count as letters, and draw nothing. */
const BLANK_LETTERS = /[\u115f\u1160\u3164\uffa0]/g;
/** Control characters, line separators, and the marks that reverse the text around them. */
const DISTURBING = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;

const CYRILLIC_AND_GREEK = 'авеікмнорстухԁјαβεικμνορτυ';
const THEIR_LATIN_TWINS = 'abeikmhopctyxdjabeikmvoptu';

/** The letters and digits that a reader sees, without case, accents or letters that only look Latin. */
const lettersOf = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(BLANK_LETTERS, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/./gu, (letter) => THEIR_LATIN_TWINS[CYRILLIC_AND_GREEK.indexOf(letter)] ?? letter);

export const isReadableName = (name: string) => lettersOf(name) !== '' && !DISTURBING.test(name);

/** Lists often show a first name alone, so a name may not begin with a label either. */
export function posesAsLabel(name: string): boolean {
  const words = name.split(/\s+/);
  const beginnings = words.map((_, last) => lettersOf(words.slice(0, last + 1).join('')));
  return (
    LABELS.some((label) => beginnings.includes(lettersOf(label))) ||
    SHORT_LABELS.includes(lettersOf(name))
  );
}
