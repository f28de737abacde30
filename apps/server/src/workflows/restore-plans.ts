/** Bringing back the plans that a wrong import ended. */
import { sql } from 'kysely';
import { formDuo } from '../features/duos/invites';
import { canPlayTogether } from '../features/members/playing';
import { notify } from '../features/notifications/notices';
import type { ClubScope } from '../platform/database/scopes';
import type { Plan } from './list-losses';
import { challengeIsBack, duoIsBack } from './restore-notices';
import { type Places, restoreMatch, restorePlaces } from './restore-places';

/** What an import ended, kept for its Undo. */
export interface Ended {
  /** Those whom it shut out. */
  memberIds: string[];
  plans: Plan[];
  places: Places;
}

export const canComeBack = ({ now }: ClubScope, { start }: Plan) => start === null || start > +now;

async function restoreDuo(scope: ClubScope, { sport, playerIds }: Plan): Promise<boolean> {
  const [one, other] = playerIds;
  const taken = await scope.db
    .selectFrom('duoMember')
    .select('duoId')
    .where(sql<boolean>`member_id = any (${playerIds}::uuid[]) and sport = ${sport}`)
    .executeTakeFirst();
  if (taken || !one || !other || !(await canPlayTogether(scope, sport, playerIds))) return false;
  await formDuo(scope, sport, one, other);
  notify(scope, duoIsBack, { to: playerIds });
  return true;
}

async function restoreChallenge(scope: ClubScope, { id, sport, playerIds }: Plan) {
  if (!(await canPlayTogether(scope, sport, playerIds))) return false;
  const reopened = await scope.db
    .updateTable('challenge')
    .set({ status: 'pending' })
    .where('id', '=', id)
    .where('status', '=', 'withdrawn')
    .where('expiresAt', '>', scope.now)
    .where(
      sql<boolean>`(ranking <> 'duo'
        or 4 = (select count(*) from duo_member where duo_id in (challenger_id, recipient_id)))`,
    )
    .returning('id')
    .executeTakeFirst();
  if (reopened)
    notify(scope, challengeIsBack, { to: playerIds, subject: { kind: 'challenge', id } });
  return reopened !== undefined;
}

/**
 * Answers with the plans that stay off. Duos come first, so that their other plans are theirs
 * again.
 */
export async function restorePlans(scope: ClubScope, ended: Ended): Promise<Plan[]> {
  const { plans, memberIds, places } = ended;
  const back = new Set<Plan>();
  async function restore(kinds: Plan['kind'][], isBack: (plan: Plan) => Promise<boolean>) {
    for (const plan of plans)
      if (kinds.includes(plan.kind) && canComeBack(scope, plan) && (await isBack(plan)))
        back.add(plan);
  }

  await restore(['duo'], (plan) => restoreDuo(scope, plan));
  await restore(['match'], ({ id }) => restoreMatch(scope, id));
  await restore(['challenge'], (plan) => restoreChallenge(scope, plan));
  const lostSeats = await restorePlaces(scope, memberIds, places);
  await restore(
    ['game', 'group', 'evening'],
    async ({ id, sport, playerIds }) =>
      !lostSeats.some(({ planId, memberId }) => planId === id && playerIds.includes(memberId)) &&
      canPlayTogether(scope, sport, playerIds),
  );
  return plans.filter((plan) => !back.has(plan));
}
