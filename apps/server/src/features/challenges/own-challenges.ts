import type { Challenge } from '@clubmatch/contract/challenges';
import type { Moment } from '@clubmatch/contract/fields';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { spanOf } from '@clubmatch/domain/moments';
import { toClubIso } from '@clubmatch/domain/zone';
import { type InferResult, sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { openActions } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { loadCourtPlan } from '../courts/plan';
import { isPending } from '../duos/invites';
import { clashingAmong } from '../matches/occupied';
import { holdersIn } from '../ratings/standings';
import { challengeRefusals } from './actions';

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
      'rated',
      'matchId',
      'threadId',
      'senderId',
      'challengerId',
      'recipientId',
      'recipientOfferedLast',
      'expiresAt',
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

/** The moments that the member's side offers, and those that it can pick from. */
export function offersIn(row: ChallengeRow, memberId: string) {
  const incoming = isRecipient(row, memberId);
  return {
    incoming,
    ownMoments: incoming ? row.counterMoments : row.moments,
    theirMoments: incoming ? row.moments : row.counterMoments,
  };
}

/** Those of the moments at which one of their players has a match. */
export async function takenMoments(scope: ClubScope, offers: [Moment[], string[]][]) {
  const questions = offers.flatMap(([moments, memberIds]) =>
    moments.map((moment) => ({ ...spanOf(moment), memberIds, moment })),
  );
  const clashing = await clashingAmong(scope, questions, { kind: 'match' });
  return clashing.map(({ moment }) => moment);
}

const allMoments = (row: ChallengeRow) => [...row.moments, ...row.counterMoments];

async function toReplies(scope: MemberScope, rows: ChallengeRow[]): Promise<Challenge[]> {
  if (rows.length === 0) return [];
  const { memberId, zone } = scope;
  const now = +scope.now;
  const spans = rows.flatMap(allMoments).map(spanOf);
  const plan = await loadCourtPlan(scope, {
    start: Math.max(now, Math.min(...spans.map(({ start }) => start))),
    end: Math.max(now, ...spans.map(({ end }) => end)),
  });
  const pending = rows.filter(({ status }) => status === 'pending');
  const taken = await takenMoments(
    scope,
    pending.map((row) => [allMoments(row), playersOf(row)]),
  );

  return rows.map((row) => {
    const stillOpen = (moments: Moment[]) =>
      moments
        .filter((moment) => Date.parse(moment.start) > now && !taken.includes(moment))
        .map((moment) => ({
          start: toClubIso(zone, Date.parse(moment.start)),
          minutes: moment.minutes,
          freeCourts: countFreeCourts(plan, row.sport, spanOf(moment), now),
        }));
    const { incoming, ...offers } = offersIn(row, memberId);
    const [ownMoments, theirMoments] = [
      stillOpen(offers.ownMoments),
      stillOpen(offers.theirMoments),
    ];
    const [canPick, canBePicked] = [theirMoments.length > 0, ownMoments.length > 0];
    // When only one side has something to pick from, the turn is theirs whoever offered last.
    const ourTurn = canPick === canBePicked ? incoming !== row.recipientOfferedLast : canPick;
    return {
      ...row,
      format: row.ranking === 'duo' ? 'doubles' : 'singles',
      incoming,
      opponentId: incoming ? row.challengerId : row.recipientId,
      opponents: incoming ? row.challengers : row.recipients,
      ownMoments,
      theirMoments,
      ourTurn: row.status === 'pending' && ourTurn,
      expiresAt: toClubIso(zone, row.expiresAt),
      actions: openActions(challengeRefusals({ ...row, incoming, theirMoments })),
    };
  });
}

export async function readChallenge(scope: MemberScope, id: string): Promise<Challenge> {
  const rows = await challengesOf(scope, scope.memberId).where('id', '=', id).execute();
  const [challenge] = await toReplies(scope, rows);
  if (!challenge) throw notFound();
  return challenge;
}

export const pendingRows = (scope: ClubScope, memberId: string) =>
  challengesOf(scope, memberId).where(isPending(scope.now)).orderBy('expiresAt').execute();

export const pendingChallenges = async (scope: MemberScope) =>
  toReplies(scope, await pendingRows(scope, scope.memberId));
