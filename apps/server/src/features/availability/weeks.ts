import { type Block, weekOf } from '@clubmatch/domain/slots';
import { type WeekChange, applyChange } from '@clubmatch/domain/week-changes';
import type { Sport } from '@clubmatch/domain/sports';
import type { MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { Refusal } from '../../platform/refusal';

const REMEMBERED_CHANGES = 32;

function requireInOrder(blocks: Block[]) {
  if (blocks.some(({ from, to }) => to <= from)) throw new Refusal('ends_before_start');
}

async function keep(
  scope: MemberScope,
  sport: Sport,
  week: { days: number[]; recentChanges?: string[] },
) {
  await scope.db
    .insertInto('availabilityWeek')
    .values({ memberId: scope.memberId, sport, ...week })
    .onConflict((conflict) => conflict.columns(['clubId', 'memberId', 'sport']).doUpdateSet(week))
    .execute();
  announce(scope, ['availability', 'find'], [scope.memberId]);
}

export async function replaceWeek(scope: MemberScope, sport: Sport, blocks: Block[]) {
  requireInOrder(blocks);
  await keep(scope, sport, { days: weekOf(blocks) });
}

/** Answers with the week as it now stands, edits from other devices included. */
export async function changeWeek(
  scope: MemberScope,
  { id, sport, ...change }: WeekChange & { id: string; sport: Sport },
): Promise<number[]> {
  requireInOrder([...change.added, ...change.removed]);
  const saved = await scope.db
    .selectFrom('availabilityWeek')
    .select(['days', 'recentChanges'])
    .where('memberId', '=', scope.memberId)
    .where('sport', '=', sport)
    .executeTakeFirst();
  if (saved?.recentChanges.includes(id)) return saved.days;
  const days = applyChange(saved?.days ?? [], change);
  const recentChanges = [id, ...(saved?.recentChanges ?? [])].slice(0, REMEMBERED_CHANGES);
  await keep(scope, sport, { days, recentChanges });
  return days;
}
