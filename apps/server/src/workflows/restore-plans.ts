/** Bringing back the matches and duos that a wrong import ended. */
import { sql } from 'kysely';
import { formDuo } from '../features/duos/invites';
import { loadMatch, playingIn } from '../features/matches/life/events';
import { reinstateMatch } from '../features/matches/life/schedule';
import { occupiedAmong } from '../features/matches/occupied';
import { canPlayTogether } from '../features/members/playing';
import { defineNotice, notify } from '../features/notifications/notices';
import type { ClubScope } from '../platform/database/scopes';
import type { Plan } from './list-losses';

const duoIsBack = defineNotice('duo.restored', {
  kind: 'duos',
  opens: () => '/profile',
  nl: () => ['Jullie zijn weer een duo', 'Het duo was opgeheven door een fout in de ledenlijst.'],
  en: () => ['You are a duo again', "A mistake in the club's member list had dissolved it."],
});

/**
 * Only what all its players had agreed to comes back. A challenge or a game was still open, and a
 * match of three was still looking for a substitute.
 */
export const canComeBack = ({ now }: ClubScope, { kind, start, playerIds }: Plan) =>
  kind === 'duo' || (kind === 'match' && (start ?? 0) > +now && playerIds.length % 2 === 0);

async function restoreDuo(scope: ClubScope, { sport, playerIds }: Plan): Promise<boolean> {
  const [one, other] = playerIds;
  const taken = await scope.db
    .selectFrom('duoMember')
    .select('duoId')
    .where(sql<boolean>`member_id = any (${playerIds}::uuid[]) and sport = ${sport}`)
    .executeTakeFirst();
  if (taken || !one || !other) return false;
  await formDuo(scope, sport, one, other);
  notify(scope, duoIsBack, { to: playerIds });
  return true;
}

async function restoreMatch(scope: ClubScope, { id, playerIds }: Plan): Promise<boolean> {
  const match = await loadMatch(scope, id);
  const isWhole = playingIn(match).length === match.players.length;
  const wish = { kind: 'seat', startsAt: match.startsAt, endsAt: match.endsAt } as const;
  const occupied = await occupiedAmong(scope, playerIds, wish);
  if (match.status !== 'cancelled' || !isWhole || occupied.length > 0) return false;
  await reinstateMatch(scope, id);
  return true;
}

/** Answers with the plans that stay off. Duos come first, so that their matches are theirs again. */
export async function restorePlans(scope: ClubScope, plans: Plan[]): Promise<Plan[]> {
  const lost: Plan[] = [];
  for (const plan of plans.toSorted((a, b) => (a.start ?? 0) - (b.start ?? 0))) {
    const restore = plan.kind === 'duo' ? restoreDuo : restoreMatch;
    const isBack =
      canComeBack(scope, plan) &&
      (await canPlayTogether(scope, plan.sport, plan.playerIds)) &&
      (await restore(scope, plan));
    if (!isBack) lost.push(plan);
  }
  return lost;
}
