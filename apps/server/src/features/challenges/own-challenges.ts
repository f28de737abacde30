import type { Challenge } from '@clubmatch/contract/challenges';
import type { Moment } from '@clubmatch/contract/fields';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { spanOf } from '@clubmatch/domain/moments';
import { toClubIso } from '@clubmatch/domain/zone';
import { type InferResult, sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { loadCourtPlan } from '../courts/plan';
import { personIn } from '../members/people';

export const isPending = (now: Date) => sql<boolean>`status = 'pending' and expires_at > ${now}`;

export const ownChallenges = ({ db, now, memberId }: MemberScope) =>
  db
    .selectFrom('challenge')
    .select(['id', 'sport', 'note', 'matchId', 'threadId', sql<Moment[]>`moments`.as('moments')])
    .select([personIn('challengerId').as('challenger'), personIn('recipientId').as('recipient')])
    .select(
      sql<
        Challenge['status']
      >`case when status = 'pending' and expires_at <= ${now} then 'expired' else status::text end`.as(
        'status',
      ),
    )
    .where((row) => row('challengerId', '=', memberId).or('recipientId', '=', memberId));

async function withCourts(
  scope: MemberScope,
  rows: InferResult<ReturnType<typeof ownChallenges>>,
): Promise<Challenge[]> {
  if (rows.length === 0) return [];
  const now = +scope.now;
  const end = Math.max(
    now,
    ...rows.flatMap(({ moments }) => moments.map((moment) => spanOf(moment).end)),
  );
  const plan = await loadCourtPlan(scope, { start: now, end });
  return rows.map(({ challenger, recipient, moments, ...challenge }) => {
    const incoming = recipient.id === scope.memberId;
    return {
      ...challenge,
      incoming,
      opponent: incoming ? challenger : recipient,
      moments: moments
        .filter(({ start }) => Date.parse(start) > now)
        .map((moment) => ({
          start: toClubIso(scope.zone, Date.parse(moment.start)),
          minutes: moment.minutes,
          freeCourts: countFreeCourts(plan, challenge.sport, spanOf(moment), now),
        })),
    };
  });
}

export async function readChallenge(scope: MemberScope, id: string): Promise<Challenge> {
  const [challenge] = await withCourts(
    scope,
    await ownChallenges(scope).where('id', '=', id).execute(),
  );
  if (!challenge) throw notFound();
  return challenge;
}

export const pendingChallenges = async (scope: MemberScope) =>
  withCourts(
    scope,
    await ownChallenges(scope).where(isPending(scope.now)).orderBy('expiresAt').execute(),
  );
