import type { Challenge } from '@clubmatch/contract/challenges';
import type { Moment } from '@clubmatch/contract/fields';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { spanOf } from '@clubmatch/domain/moments';
import { toClubIso } from '@clubmatch/domain/zone';
import { type InferResult, sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { loadCourtPlan } from '../courts/plan';
import { isPending } from '../duos/invites';
import { holdersIn } from '../ratings/standings';

/** To or from a member, alone or in any duo that they are or were in. */
export function challengesOf({ db, now }: ClubScope, memberId: string) {
  const sides = sql`any (${memberId}::uuid || array(select id from duo where member_a = ${memberId} or member_b = ${memberId}))`;
  const status = sql<Challenge['status']>`
    case when status = 'pending' and expires_at <= ${now} then 'expired' else status::text end`;
  return db
    .selectFrom('challenge')
    .select([
      'id',
      'sport',
      'ranking',
      'note',
      'matchId',
      'threadId',
      'senderId',
      'challengerId',
      'recipientId',
    ])
    .select([
      status.as('status'),
      sql<Moment[]>`moments`.as('moments'),
      sql<Moment[]>`counter_moments`.as('counterMoments'),
      holdersIn('challenge', 'challengerId').as('challengers'),
      holdersIn('challenge', 'recipientId').as('recipients'),
    ])
    .where(sql<boolean>`(challenger_id = ${sides} or recipient_id = ${sides})`);
}

export type ChallengeRow = InferResult<ReturnType<typeof challengesOf>>[number];

export const isRecipient = ({ recipients }: ChallengeRow, memberId: string) =>
  recipients.some(({ id }) => id === memberId);

export const playersOf = ({ challengers, recipients }: ChallengeRow) =>
  [...challengers, ...recipients].map(({ id }) => id);

async function withCourts(scope: MemberScope, rows: ChallengeRow[]): Promise<Challenge[]> {
  if (rows.length === 0) return [];
  const now = +scope.now;
  const spans = rows.flatMap((row) => [...row.moments, ...row.counterMoments].map(spanOf));
  const plan = await loadCourtPlan(scope, {
    start: Math.max(now, Math.min(...spans.map(({ start }) => start))),
    end: Math.max(now, ...spans.map(({ end }) => end)),
  });

  return rows.map((row) => {
    const offered = (moments: Moment[]) =>
      moments
        .filter(({ start }) => Date.parse(start) > now)
        .map((moment) => ({
          start: toClubIso(scope.zone, Date.parse(moment.start)),
          minutes: moment.minutes,
          freeCourts: countFreeCourts(plan, row.sport, spanOf(moment), now),
        }));
    const incoming = isRecipient(row, scope.memberId);
    return {
      ...row,
      format: row.ranking === 'duo' ? 'doubles' : 'singles',
      incoming,
      opponentId: incoming ? row.challengerId : row.recipientId,
      opponents: incoming ? row.challengers : row.recipients,
      ownMoments: offered(incoming ? row.counterMoments : row.moments),
      theirMoments: offered(incoming ? row.moments : row.counterMoments),
    };
  });
}

export async function readChallenge(scope: MemberScope, id: string): Promise<Challenge> {
  const rows = await challengesOf(scope, scope.memberId).where('id', '=', id).execute();
  const [challenge] = await withCourts(scope, rows);
  if (!challenge) throw notFound();
  return challenge;
}

export const pendingRows = (scope: ClubScope, memberId: string) =>
  challengesOf(scope, memberId).where(isPending(scope.now)).orderBy('expiresAt').execute();

export const pendingChallenges = async (scope: MemberScope) =>
  withCourts(scope, await pendingRows(scope, scope.memberId));
