/** Codes that somebody types over, from a mail or from an admin's screen. */
import { randomInt } from 'node:crypto';
import { digest } from '../../platform/digest';

/** Nothing that is read as something else: no 0, O, 1, I or L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const fourCharacters = () =>
  Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

export const newCode = () => `${fourCharacters()}-${fourCharacters()}`;

/** A code fits only the `owner` that it was made for. Case, spaces and dashes do not count. */
export const hashCode = (owner: string, typed: string) =>
  digest(`${owner} ${typed.toUpperCase().replace(/[^A-Z\d]/g, '')}`);
