/** Single cells of a member list. A reader returns undefined for a text that it does not know. */
import type { Gender } from '@clubmatch/domain/genders';
import { sports } from '@clubmatch/domain/sports';
import { RowFault } from './reading';

export const NUMBER_LENGTH = 8;
/** Shorter than this is a club's own number, not a federation number that lost its zeros. */
const SHORTEST_NUMBER = 6;
const EMAIL = /^[^\s@<>(),;:"]{1,64}@([\p{L}\p{N}-]+\.)+\p{L}{2,}$/u;
const LONGEST_EMAIL = 254;

export const isNotFilledIn = (cell: string) =>
  /^([-–?.,:x0]*|n\.?v\.?t\.?|n\.?b\.?|#?n\/?a|geen|none|onbekend|unknown|null|nan)$/i.test(cell);

/** The digits of a federation number, without what a spreadsheet adds to a number. */
export function digitsOf(cell: string): string {
  if (!cell) throw new RowFault('number_missing');
  const text = cell.normalize('NFKC').replace(/^'/, '');
  const [, lead, decimals = '', exponent] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (exponent && decimals.length < +exponent) throw new RowFault('number_rounded', cell);
  const digits = exponent
    ? String(Number(`${lead}.${decimals}e${exponent}`))
    : text.replace(/[.,]00?$/, '').replace(/[.,](?=\d{3}\b)| /g, '');
  const fits = digits.length >= SHORTEST_NUMBER && digits.length <= NUMBER_LENGTH;
  if (!fits || !/^\d+$/.test(digits)) throw new RowFault('number_invalid', cell);
  return digits;
}

/** Of several addresses in one cell, the first. */
export function readEmail(cell: string): string | undefined {
  const text = cell.slice(0, 2 * LONGEST_EMAIL);
  // A space ends an address only after its @: "jan bos@example.org" is not bos@example.org.
  const address = /<(.+?)>/.exec(text)?.[1] ?? /^[^@]*@[^;,/ ]*/.exec(text)?.[0] ?? '';
  const email = address.toLowerCase().replace(/^mailto:/, '');
  return email.length <= LONGEST_EMAIL && EMAIL.test(email) ? email : undefined;
}

export function readYesOrNo(cell: string): boolean | undefined {
  if (/^(ja?|y|yes|true|waar|1([.,]0+)?|x|✓|✔)$/i.test(cell)) return true;
  if (/^(n|nee|no|false|onwaar|0([.,]0+)?)$/i.test(cell)) return false;
  return undefined;
}

/** Somebody who has given notice stays a member until their end date, if the list has one. */
export type Membership = 'active' | 'gave_notice' | 'ended';

const MEMBERSHIP_WORDS: [Membership, RegExp][] = [
  ['gave_notice', /opgezegd|opzegging|afgemeld|uitgeschreven|be[eë]indigd|cancell?ed|resigned/i],
  [
    'ended',
    /(in|non[- ]?|niet |not )acti(ef|ve)|\b(oud|ex|geen)[- ]?lid|overleden|geroyeerd|geschorst|verlopen|gestopt|vertrokken|wachtlijst|archie|former|expired|ended|left|deceased|terminated|lapsed|waiting/i,
  ],
  [
    'active',
    /acti(ef|ve)|lid|member|spelend|senior|junior|jeugd|student|nieuw|lopend|current|definitief/i,
  ],
];

export function readMembership(cell: string): Membership | undefined {
  const answer = readYesOrNo(cell);
  if (answer !== undefined) return answer ? 'active' : 'ended';
  return MEMBERSHIP_WORDS.find(([, words]) => words.test(cell))?.[0];
}

/** Null for somebody who is listed as neither. In a column of J and M, the M is for "meisje". */
export function readGender(cell: string, boysAndGirls: boolean): Gender | null | undefined {
  const word = cell.toLowerCase().replace(/\.$/, '');
  if (word === 'm' && boysAndGirls) return 'female';
  if (/^(m|h|j|man|mannelijk|heer|heren|dhr|jongen|male|boy|mr)$/.test(word)) return 'male';
  if (/^(v|f|d|w|vrouw(elijk)?|dames?|mevr|mw|meisje|female|woman|girl|mr?s)$/.test(word)) {
    return 'female';
  }
  return /^(o|anders|overig|other|non.?binai?ry?)$/.test(word) ? null : undefined;
}

export const sportsIn = (text: string) =>
  sports.filter((sport) => text.toLowerCase().includes(sport));
