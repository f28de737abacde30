import type { Person } from '@clubmatch/contract/fields';
import type { Match } from '@clubmatch/contract/matches';
import { AGENDA_DAYS_BACK } from '@clubmatch/domain/challenges';
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import { toClubIso } from '@clubmatch/domain/zone';
import { type Expression, sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { courtOf } from '../courts/holds';
import { personIn } from '../members/people';

async function ownMatches(
  { db, now, zone, memberId }: MemberScope,
  which: Expression<boolean>,
): Promise<Match[]> {
  const opponents = sql<Person[]>`(
    select json_agg(${personIn('other.memberId')}) from match_player other
    where other.match_id = me.match_id and other.side <> me.side)`;
  const rows = await db
    .selectFrom('matchPlayer as me')
    .innerJoin('match', 'match.id', 'me.matchId')
    .select(['id', 'sport', 'format', 'me.status', 'threadId', 'me.startsAt', 'me.endsAt'])
    .select([opponents.as('opponents'), courtOf('match.id', now).as('court')])
    .where('me.memberId', '=', memberId)
    .where(which)
    .orderBy('me.startsAt')
    .execute();
  return rows.map(({ startsAt, endsAt, ...match }) => ({
    ...match,
    start: toClubIso(zone, startsAt),
    minutes: (+endsAt - +startsAt) / MINUTE,
  }));
}

export async function readMatch(scope: MemberScope, id: string): Promise<Match> {
  const [match] = await ownMatches(scope, sql`me.match_id = ${id}`);
  if (!match) throw notFound();
  return match;
}

export const scheduledMatches = (scope: MemberScope) =>
  ownMatches(
    scope,
    sql`me.status = 'scheduled' and me.starts_at > ${new Date(+scope.now - AGENDA_DAYS_BACK * DAY)}`,
  );
