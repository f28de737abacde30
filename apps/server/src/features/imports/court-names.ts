/** From the names that files and feeds use to the club's own courts. */
import type { Court } from '@clubmatch/contract/courts';
import type { CourtName, Mapping } from '@clubmatch/contract/imports';
import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { notFound, refuseOn } from '../../platform/refusal';
import { listCourts } from '../courts/courts';
import { sportIn, type BookingReading, type FileCourt } from './reading/booking';

/** "Baan 01", "baan1" and "BAAN 1" are one name; "Baan 1-2" and "Baan 12" are not. */
export const nameKey = (name: string) =>
  (name.toLowerCase().match(/\p{L}+|\p{N}+/gu) ?? [name])
    .map((part) => part.replace(/^0+(?=.)/, ''))
    .join(' ');

/** What a mapping is kept under: the name with its sport, so that it holds for that sport only. */
function fullName({ court, sport }: FileCourt): string {
  return !sport || court.toLowerCase().includes(sport.toLowerCase()) ? court : `${sport} ${court}`;
}

/**
 * The club's courts under their names, also with the sport before or after. A name that two courts
 * share stands for neither.
 */
export function courtsByName(courts: Court[]): Map<string, string[] | null> {
  const known = new Map<string, string[] | null>();
  for (const { id, name, sport } of courts) {
    known.set(nameKey(`${sport} ${name}`), [id]).set(nameKey(`${name} ${sport}`), [id]);
  }
  const taken = new Set<string>();
  for (const { id, name } of courts) {
    known.set(nameKey(name), taken.has(nameKey(name)) ? null : [id]);
    taken.add(nameKey(name));
  }
  return known;
}

/** The courts that a name stands for: none if it is ignored, null while nobody has said. */
export type CourtFinder = (where: FileCourt) => string[] | null;

/** What was chosen now wins over what was remembered, and that over a court of the same name. */
export async function loadCourtFinder(scope: ClubScope, chosen: Mapping = []) {
  const courts = await listCourts(scope);
  const sports = new Map(courts.map(({ id, sport }) => [id, sport]));
  if (chosen.some(({ courtIds }) => courtIds.some((id) => !sports.has(id)))) throw notFound();

  const known = courtsByName(courts);
  const remembered = await scope.db
    .selectFrom('courtAlias')
    .select(['nameKey', sql<string[]>`array_remove(array_agg(court_id::text), null)`.as('ids')])
    .groupBy('nameKey')
    .execute();
  for (const alias of remembered) known.set(alias.nameKey, alias.ids);
  for (const { name, courtIds } of chosen) known.set(nameKey(name), [...new Set(courtIds)]);

  const named = (name: string) => known.get(nameKey(name)) ?? null;
  /** A name without its sport counts only where it leads to courts of that sport. */
  const lookUp = (where: FileCourt) => {
    const [full, bare] = [named(fullName(where)), named(where.court)];
    const sport = sportIn(where.sport ?? '');
    if (full || !where.sport) return full;
    const isOfSport = bare?.every((id) => sports.get(id) === sport);
    return (sport && named(`${sport} ${where.court}`)) ?? (isOfSport ? bare : null);
  };
  /** "Baan 1, Baan 2" is both courts, when each part is known. */
  const lookUpParts = ({ court, sport }: FileCourt) => {
    const parts = court.split(/[,;+&/]| en | and /).map((part) => lookUp({ court: part, sport }));
    return parts.includes(null) ? null : [...new Set(parts.flatMap((part) => part ?? []))];
  };
  const found = new Map<string, string[] | null>();
  const courtsOf: CourtFinder = (where) => {
    const name = fullName(where);
    if (!found.has(name)) found.set(name, lookUp(where) ?? lookUpParts(where));
    return found.get(name) ?? null;
  };
  return { courts, courtsOf };
}

export async function rememberMapping({ db }: ClubScope, mapping: Mapping = []): Promise<void> {
  if (mapping.length === 0) return;
  const byKey = new Map(mapping.map(({ name, courtIds }) => [nameKey(name), new Set(courtIds)]));
  const aliases = [...byKey].flatMap(([key, ids]) =>
    (ids.size > 0 ? [...ids] : [null]).map((id) => ({ key, id })),
  );
  await sql`delete from court_alias where name_key = any(${[...byKey.keys()]})`.execute(db);
  await sql`
    insert into court_alias (name_key, court_id)
    select * from unnest(${aliases.map(({ key }) => key)}::text[], ${aliases.map(({ id }) => id)}::uuid[])
  `
    .execute(db)
    .catch(refuseOn({ aliased_court: 'not_found' }));
}

/** The names in a file with their numbers of bookings. Past the limit, unmapped ones are kept. */
export function namesIn(reading: BookingReading, courtsOf: CourtFinder): CourtName[] {
  const names = new Map<string, CourtName>();
  for (const { court, sport } of [...reading.rows, ...reading.problems]) {
    if (!court) continue;
    const name = fullName({ court, sport });
    const entry = names.get(name) ?? { name, bookings: 0, courtIds: courtsOf({ court, sport }) };
    entry.bookings += 1;
    names.set(name, entry);
  }
  const byName = new Intl.Collator('en', { numeric: true });
  return [...names.values()]
    .sort((a, b) => Number(b.courtIds === null) - Number(a.courtIds === null))
    .slice(0, FILE_LIMITS.courtNames)
    .sort((a, b) => byName.compare(a.name, b.name));
}
