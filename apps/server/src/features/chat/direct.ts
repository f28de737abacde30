/** The one chat of two clubmates that belongs to no plan. Blocks and juniors apply as in any thread. */
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { requireClubmate, takesDirectMessages } from '../members/clubmate-page';
import { limitRate } from '../members/rate-limits';
import { openThread } from './threads';

export async function requireDirectMessages({ db }: MemberScope, memberIds: string[]) {
  const { rows } = await sql`
    select from unnest(${memberIds}::uuid[]) one (id) where not ${takesDirectMessages('one.id')}`.execute(
    db,
  );
  if (rows.length > 0) throw new Refusal('direct_messages_off');
}

/** Answers with the thread's id. The other hears of it with its first message. */
export async function openDirectThread(scope: MemberScope, otherId: string): Promise<string> {
  const { id } = await requireClubmate(scope, otherId);
  const memberIds = [scope.memberId, id].sort();
  await requireDirectMessages(scope, memberIds);
  const pairId = createHash('sha256').update(memberIds.join()).digest('hex').slice(0, 32);
  const existing = await scope.db
    .selectFrom('thread')
    .select('id')
    .where('subjectKind', '=', sql.lit('direct'))
    .where('subjectId', '=', pairId)
    .executeTakeFirst();
  if (existing) return existing.id;
  await limitRate(scope, 'directChats');
  return openThread(scope, { memberIds, about: { kind: 'direct', id: pairId, sport: null } });
}

export async function hasDirectMessagesOn({ db, memberId }: MemberScope): Promise<boolean> {
  const off = db
    .selectFrom('directMessagesOff')
    .select('memberId')
    .where('memberId', '=', memberId);
  return !(await off.executeTakeFirst());
}

export async function switchDirectMessages({ db, memberId }: MemberScope, on: boolean) {
  await (
    on
      ? db.deleteFrom('directMessagesOff').where('memberId', '=', memberId)
      : db
          .insertInto('directMessagesOff')
          .values({ memberId })
          .onConflict((conflict) => conflict.doNothing())
  ).execute();
}
