/** Reads who plays a sport and when they are free, as a mask for each day. */
import type { Person } from '@clubmatch/contract/fields';
import { type ClubDate, weekdayOf } from '@clubmatch/domain/dates';
import type { Gender } from '@clubmatch/domain/genders';
import { slotsTouching, slotsWithin } from '@clubmatch/domain/slots';
import type { Sport } from '@clubmatch/domain/sports';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { readKeptApart } from '../members/reach';

export type Strength = [level: number, rating: number, matchesPlayed: number];

/** Hours on a range of dates that an exception or a plan takes out of a member's free time. */
export interface Absence {
  first: ClubDate;
  last: ClubDate;
  slots: number;
  isPlan: boolean;
}

export interface Player {
  person: Person;
  hidden: boolean;
  gender: Gender | null;
  circles: number;
  duoId: string | null;
  strengths: Record<'singles' | 'doubles' | 'duo', Strength | null>;
  /** Their usual week, Monday first. */
  week: number[];
  /** For each day from today. */
  free: number[];
  absences: Absence[];
}

interface Facts {
  players: [
    id: string,
    name: string,
    photoId: string | null,
    hidden: boolean,
    circles: number,
    duoId: string | null,
    singles: Strength | null,
    doubles: Strength,
    duo: Strength | null,
    week: number[] | null,
    gender: Gender | null,
  ][];
  exceptions: [
    id: string,
    available: boolean,
    first: string,
    last: string,
    from: number,
    to: number,
  ][];
  plans: [id: string, start: string, end: string][];
}

const NO_WEEK = [0, 0, 0, 0, 0, 0, 0];

// Key look-ups, not joins: without statistics the planner would join whole tables row by row.
async function readFacts({ db, zone }: ClubScope, sport: Sport, today: ClubDate, only?: string[]) {
  const wanted = only
    ? sql`unnest(${only}::uuid[])`
    : sql`(select member_id from sport_profile where sport = ${sport})`;
  const ofWanted = only ? sql`member_id = any (${only}::uuid[])` : sql`true`;
  const strength = (holder: string, ranking: string) => sql`(
    select json_build_array(level, rating, matches_played) from rating
    where holder_id = ${sql.ref(holder)} and sport = ${sport} and ranking = ${sql.lit(ranking)})`;

  // A LIMIT makes Postgres look each wanted member up in an index. A plain join may read them all.
  const { rows } = await sql<{ facts: string }>`
    select json_build_object(
      'players', array(
        select json_build_array(
          id, display_name, photo_id, hidden, circles_of(birth_date, consent, ${today}), duo_id,
          ${strength('id', 'singles')}, ${strength('id', 'doubles')}, ${strength('duo.duoId', 'duo')},
          (select days from availability_week where member_id = id and sport = ${sport}),
          (select gender from member person where person.id = wanted_id))
        from ${wanted} wanted (wanted_id)
          cross join lateral (select * from active_member where id = wanted_id limit 1) member
          left join lateral (
            select duo_id from duo_member where member_id = id and sport = ${sport} limit 1) duo on true
        where (select playing from sport_profile where member_id = id and sport = ${sport})),
      'exceptions', array(
        select json_build_array(member_id, available, first_date, last_date, from_minute, to_minute)
        from availability_exception
        where ${ofWanted} and last_date >= ${today} and (sport is null or sport = ${sport})
        order by available desc),
      'plans', array(
        select json_build_array(member_id, starts_at, ends_at) from occupation
        where ${ofWanted} and ends_at > ${new Date(instantAt(zone, today, 0))})
    )::text as facts`.execute(db);
  return JSON.parse(rows[0]?.facts ?? '') as Facts;
}

/** Every player of the sport, or those among `only`, and all of the club's blocks both ways. */
export async function readPlayers(
  scope: ClubScope,
  sport: Sport,
  dates: ClubDate[],
  only?: string[],
) {
  const facts = await readFacts(scope, sport, dates[0] ?? '', only);
  const weekdays = dates.map(weekdayOf);
  const players = new Map<string, Player>();
  for (const [
    id,
    name,
    photoId,
    hidden,
    circles,
    duoId,
    singles,
    doubles,
    duo,
    days,
    gender,
  ] of facts.players) {
    const week = days ?? NO_WEEK;
    const free = weekdays.map((weekday) => week[weekday] ?? 0);
    const strengths = { singles, doubles, duo };
    players.set(id, {
      person: { id, name, photoId },
      hidden,
      gender,
      circles,
      duoId,
      strengths,
      week,
      free,
      absences: [],
    });
  }

  function change(id: string, first: ClubDate, last: ClubDate, how: (mask: number) => number) {
    const free = players.get(id)?.free ?? [];
    for (const [day, mask] of free.entries()) {
      const date = dates[day] ?? '';
      if (date >= first && date <= last) free[day] = how(mask);
    }
  }
  function takeOut(id: string, absence: Absence) {
    players.get(id)?.absences.push(absence);
    change(id, absence.first, absence.last, (mask) => mask & ~absence.slots);
  }
  // Unavailable wins, since those exceptions come last.
  for (const [id, available, first, last, from, to] of facts.exceptions) {
    if (available) change(id, first, last, (mask) => mask | slotsWithin(from, to));
    else takeOut(id, { first, last, slots: slotsTouching(from, to), isPlan: false });
  }
  for (const [id, start, end] of facts.plans) {
    const [from, to] = [
      wallTime(scope.zone, Date.parse(start)),
      wallTime(scope.zone, Date.parse(end)),
    ];
    const busy = slotsTouching(from.minutes, to.date === from.date ? to.minutes : Infinity);
    takeOut(id, { first: from.date, last: from.date, slots: busy, isPlan: true });
  }

  return { players, blocks: await readKeptApart(scope) };
}
