import type { MemberField } from '@clubmatch/domain/imports';
import type { Cells } from './layout';

const NAME_PART = /^[\p{L}'’][\p{L}\p{M}'’.() -]*$/u;
const SUFFIX = /^(jr|sr|junior|senior|ii|iii|msc|bsc|phd|mba)\.?$/i;
const INITIALS = /^(?:\p{Lu}\p{Ll}?\.[ -]?)+|^\p{Lu}(?: |$)/u;
const BRACKETED = / ?\(([^()]+)\)/;

/** "Berg, Bram van den" is Bram van den Berg. "Jan Bos, jr." is in order already. */
function givenNameFirst(name: string): string {
  const parts = name.split(/ ?, ?/).filter(Boolean);
  const [surname = '', ...rest] = parts;
  const isTurned = parts.every((part) => NAME_PART.test(part) && !SUFFIX.test(part));
  if (!isTurned || rest.length > 2) return name;
  // In "Berg, van den, Bram" the prefix is the part in lower case.
  const isPrefix = (part: string) => Number(part === part.toLowerCase());
  const given = rest.sort((a, b) => isPrefix(a) - isPrefix(b)).join(' ');
  const remark = BRACKETED.exec(given)?.[0] ?? '';
  return `${given.replace(BRACKETED, '')} ${surname}${remark}`.trim();
}

/** "B. van den Berg (Bram)" is Bram van den Berg. So is "B. van den Berg" beside a first name. */
function withoutInitials(name: string, firstName: string): string {
  const bracketed = BRACKETED.exec(name)?.[1];
  const calledBy = bracketed && /^\p{Lu}/u.test(bracketed) ? bracketed : firstName;
  if (!calledBy || SUFFIX.test(calledBy) || INITIALS.test(calledBy) || !INITIALS.test(name)) {
    return name;
  }
  return `${calledBy} ${name.replace(INITIALS, '').replace(BRACKETED, '').trim()}`;
}

/** A member's name as clubmates say it, from one column or from several. */
export function nameOf(cell: Cells<MemberField>): string {
  const [name, first, last] = [cell('name'), cell('firstName'), cell('lastName')];
  const whole = withoutInitials(givenNameFirst(name), first);
  // Beside a "Voornaam" and no "Achternaam", a "Naam" is often the surname alone.
  const hasGivenName = INITIALS.test(first) ? /^\p{Lu}\S* /u.test(whole) : whole.includes(first);
  if (name && (last ? !first : hasGivenName)) return whole;
  return [first, cell('infix'), givenNameFirst(last || name)].filter(Boolean).join(' ');
}
