import { FORMER_MEMBER } from '@clubmatch/domain/names';
import { type Side, sportName } from '@clubmatch/domain/sports';
import ICAL from 'ical.js';
import { type Expression, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { maskBlocked } from '../../platform/mask-blocked';
import { courtOf } from '../courts/holds';
import { selectEvenings } from '../evenings/evening';
import { sidesOf } from '../matches/own-matches';

/** A calendar app shows an event as the server worded it. */
const WORDS = { nl: { and: ' en ', against: 'tegen' }, en: { and: ' and ', against: 'vs' } };

/** A member's matches as events, in their language. `which` is a condition on the player, `me`. */
export async function eventsOf(scope: ClubScope, memberId: string, which: Expression<boolean>) {
  const matches = await scope.db
    .selectFrom('matchPlayer as me')
    .innerJoin('match', 'match.id', 'me.matchId')
    .innerJoin('member', 'member.id', 'me.memberId')
    .innerJoin('club', 'club.id', 'me.clubId')
    .select(['match.id', 'sport', 'revision', 'me.status', 'me.startsAt', 'me.endsAt'])
    .select(['droppedOut', 'member.language', 'club.name as club', 'club.city'])
    .select([sidesOf('me.matchId').as('sides'), courtOf('me.matchId', scope.now).as('court')])
    .select(sql<string[]>`(select blocked_with(${memberId})::text[])`.as('blockedIds'))
    .where('me.memberId', '=', memberId)
    .where('match.origin', '<>', 'added')
    .where(which)
    .orderBy('me.startsAt')
    .execute();

  return matches.map(({ id, sport, sides, court, status, ...match }) => {
    const { and, against } = WORDS[match.language];
    const team = (side: Side) =>
      maskBlocked(sides[side], match)
        .map(({ name }) => name ?? FORMER_MEMBER[match.language])
        .join(and);
    return {
      id,
      revision: match.revision,
      startsAt: match.startsAt,
      endsAt: match.endsAt,
      off: match.droppedOut || status === 'cancelled' || status === 'not_played',
      title: `${sportName(sport)}: ${team('a')} ${against} ${team('b')}`,
      location: [court.state === 'booked' && court.name, match.club, match.city]
        .filter(Boolean)
        .join(', '),
      url: `${scope.services.settings.publicUrl}/match/${id}`,
    };
  });
}

type Event = Awaited<ReturnType<typeof eventsOf>>[number];

/** The club evenings since this time in which the member has a place, or had one on the night. */
export async function eveningsOf(
  scope: ClubScope,
  memberId: string,
  since: Date,
): Promise<Event[]> {
  const evenings = await selectEvenings(scope)
    .innerJoin('gameSeat as seat', 'seat.gameId', 'game.id')
    .select('evening.revision')
    .select(sql<string>`(select name || ', ' || city from club)`.as('location'))
    .where('seat.memberId', '=', memberId)
    .where(
      sql<boolean>`(seat.state = 'in'
        or exists (select from attendance where (game_id, member_id) = (game.id, seat.member_id)))`,
    )
    .where('game.startsAt', '>', since)
    .execute();
  const { publicUrl } = scope.services.settings;
  return evenings.map(({ id, revision, name: title, startsAt, endsAt, isOff: off, location }) => {
    return {
      id,
      revision,
      startsAt,
      endsAt,
      off,
      title,
      location,
      url: `${publicUrl}/evening/${id}`,
    };
  });
}

type Property = [name: string, type: string, value: string | number];

const utc = (instant: Date) => `${instant.toISOString().slice(0, 19)}Z`;
/** The library escapes line feeds, but would pass on a carriage return. */
const oneLine = (text: string) => text.replaceAll(/\p{Cc}+/gu, ' ');

/** In jCal, which the library writes out with the escaping and folding that iCalendar asks. */
const component = (name: string, properties: Property[], children: unknown[] = []) => [
  name,
  properties.map(([key, type, value]) => [key, {}, type, value]),
  children,
];

const vevent = (event: Event, now: Date) =>
  component('vevent', [
    ['uid', 'text', `${event.id}@clubmatch`],
    ['sequence', 'integer', event.revision],
    ['dtstamp', 'date-time', utc(now)],
    ['dtstart', 'date-time', utc(event.startsAt)],
    ['dtend', 'date-time', utc(event.endsAt)],
    ['status', 'text', event.off ? 'CANCELLED' : 'CONFIRMED'],
    ['summary', 'text', oneLine(event.title)],
    ['location', 'text', oneLine(event.location)],
    ['description', 'text', event.url],
    ['url', 'uri', event.url],
  ]);

/** A calendar must have a component, also when there are no matches. */
const UTC_ZONE = component(
  'vtimezone',
  [['tzid', 'text', 'UTC']],
  [
    component('standard', [
      ['dtstart', 'date-time', '1970-01-01T00:00:00'],
      ['tzoffsetfrom', 'utc-offset', '+00:00'],
      ['tzoffsetto', 'utc-offset', '+00:00'],
    ]),
  ],
);

/** Left out of a single event, which Outlook would otherwise open as a calendar of its own. */
const SUBSCRIPTION: Property[] = [
  ['x-wr-calname', 'unknown', 'Clubmatch'],
  ['x-published-ttl', 'unknown', 'PT1H'],
];

export function writeCalendar(events: Event[], now: Date, { subscription = false } = {}): string {
  const about: Property[] = [
    ['version', 'text', '2.0'],
    ['prodid', 'text', '-//Clubmatch//EN'],
    ...(subscription ? SUBSCRIPTION : []),
  ];
  const children = events.length > 0 ? events.map((event) => vevent(event, now)) : [UTC_ZONE];
  return ICAL.stringify(component('vcalendar', about, children));
}
