import { type Block, weekOf } from '@clubmatch/domain/slots';
import { type WeekChange, applyChange } from '@clubmatch/domain/week-changes';
import type { Sport } from '@clubmatch/domain/sports';
import { isRepeat } from '../../platform/client-ids';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';

function requireInOrder(blocks: Block[]) {
  if (blocks.some(({ from, to }) => to <= from)) throw new Refusal('ends_before_start');
}

async function keep(scope: MemberScope, sport: Sport, week: { days: number[] }) {
  await scope.db
    .insertInto('availabilityWeek')
    .values({ memberId: scope.memberId, sport, ...week })
    .onConflict((conflict) => conflict.columns(['clubId', 'memberId', 'sport']).doUpdateSet(week))
    .execute();
}

export async function replaceWeek(scope: MemberScope, sport: Sport, blocks: Block[]) {
  requireInOrder(blocks);
  await keep(scope, sport, { days: weekOf(blocks) });
}

/** Answers with the week as it now stands, edits from other devices included. */
export async function changeWeek(
  scope: MemberScope,
  change: WeekChange & { id: string; sport: Sport },
): Promise<number[]> {
  const { id, sport } = change;
  requireInOrder([...change.added, ...change.removed]);
  const saved = await scope.db
    .selectFrom('availabilityWeek')
    .select('days')
    .where('memberId', '=', scope.memberId)
    .where('sport', '=', sport)
    .executeTakeFirst();
  if (await isRepeat(scope, id, change)) return saved?.days ?? [];
  const days = applyChange(saved?.days ?? [], change);
  await keep(scope, sport, { days });
  return days;
}
