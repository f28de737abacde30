/** What one row says about a member, besides their number and name. */
import type { ClubDate } from '@clubmatch/domain/dates';
import type { Gender } from '@clubmatch/domain/genders';
import type { DateOrder, MemberField, RowProblemCode } from '@clubmatch/domain/imports';
import {
  LIST_RATINGS,
  type ListRating,
  type ListRatings,
  listRatingOf,
  readFederationRating,
} from '@clubmatch/domain/known-levels';
import type { Cells } from './layout';
import {
  childsYearIn,
  isPlaceholderDate,
  readAge,
  readBirthDate,
  readBirthYear,
  readDateRange,
} from './member-dates';
import {
  isNotFilledIn,
  readEmail,
  readGender,
  readMembership,
  readYesOrNo,
  sportsIn,
} from './member-values';

export interface MemberDetails {
  email?: string;
  /** Where the list gives only a year or an age, the youngest that the member can be. */
  birthDate?: ClubDate;
  /** Set when the birth date is not exact: the oldest that the member can be. */
  bornFrom?: ClubDate;
  /** Left out for an active member. Null when the row says something that is not understood. */
  active?: false | null;
  /** An active member's end date. */
  lastDay?: ClubDate;
  gender?: Gender;
  ratings?: ListRatings;
}

/** What the file as a whole settles about each of its rows. */
export interface ListHabits {
  today: ClubDate;
  order: DateOrder;
  /** The Active column holds nothing but crosses, so an empty cell says no. */
  ticked: boolean;
  boysAndGirls: boolean;
  /** Rating columns whose title names no sport. They are about the sport of their row. */
  ratingsByRow: ListRating[];
}

/** A value that cannot be read is reported and passed over, and the rest of the row is kept. */
type Warn = (code: RowProblemCode, value: string) => void;

/** How far ahead a two-digit year in an end date can lie. */
const END_YEARS_AHEAD = 30;

function birthOf(cell: Cells<MemberField>, { order, today }: ListHabits, warn: Warn) {
  const readers = [
    ['birthDate', (text: string) => readBirthDate(text, order, today)],
    ['birthYear', (text: string) => readBirthYear(text, order, today)],
    ['age', (text: string) => readAge(text, today)],
  ] as const;
  for (const [field, read] of readers) {
    const text = cell(field);
    if (isNotFilledIn(text) || isPlaceholderDate(text)) continue;
    const range = read(text);
    if (range) return range;
    warn('birth_date_invalid', text);
  }
  return childsYearIn(cell('birthDate'), today);
}

/**
 * The last day, or true for a plain yes. Undefined without one, and null for one that is
 * unreadable.
 */
function endOf(text: string, { order, today }: ListHabits, warn: Warn) {
  // A column called "Opgezegd" holds dates in one club, and yes or no in another.
  const answer = readYesOrNo(text);
  if (answer !== undefined) return answer || undefined;
  if (isNotFilledIn(text) || isPlaceholderDate(text)) return undefined;
  const latestYear = Number(today.slice(0, 4)) + END_YEARS_AHEAD;
  const range = readDateRange(text, { order, latestYear });
  if (!range) warn('end_date_invalid', text);
  return range ? range.last : null;
}

function membershipOf(
  cell: Cells<MemberField>,
  habits: ListHabits,
  warn: Warn,
): Pick<MemberDetails, 'active' | 'lastDay'> {
  const status = isNotFilledIn(cell('status')) && cell('status') !== '0' ? '' : cell('status');
  const said = [cell('active'), status].filter(Boolean).map((text) => {
    const membership = readMembership(text);
    if (!membership) warn('active_invalid', text);
    return membership;
  });
  const end = endOf(cell('endDate'), habits, warn);
  if (end === true || said.includes('ended') || (habits.ticked && !cell('active')))
    return { active: false };
  if (end) return end < habits.today ? { active: false } : { lastDay: end };
  if (said.includes('gave_notice')) return { active: false };
  return end === null || (said.length > 0 && !said.includes('active')) ? { active: null } : {};
}

export function detailsOf(cell: Cells<MemberField>, habits: ListHabits, warn: Warn): MemberDetails {
  function read<Value>(field: MemberField, code: RowProblemCode, reader: (text: string) => Value) {
    if (isNotFilledIn(cell(field))) return undefined;
    const value = reader(cell(field));
    if (value === undefined) warn(code, cell(field));
    return value;
  }

  const email = read('email', 'email_invalid', readEmail);
  const born = birthOf(cell, habits, warn);
  const membership = membershipOf(cell, habits, warn);
  const gender = read('gender', 'gender_invalid', (text) => readGender(text, habits.boysAndGirls));

  const ratings: ListRatings = {};
  const [rowSport = 'tennis'] = sportsIn(cell('sport'));
  for (const field of LIST_RATINGS) {
    const rating = read(field, 'rating_invalid', readFederationRating);
    const format = field.endsWith('Singles') ? 'singles' : 'doubles';
    if (rating)
      ratings[habits.ratingsByRow.includes(field) ? listRatingOf(rowSport, format) : field] =
        rating;
  }

  return {
    ...(email && { email }),
    ...(born && { birthDate: born.last }),
    ...(born && born.first !== born.last && { bornFrom: born.first }),
    ...membership,
    ...(gender && { gender }),
    ...(Object.keys(ratings).length > 0 && { ratings }),
  };
}
