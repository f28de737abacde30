import type { Message, MessagePage, NewMessage } from '@clubmatch/contract/chat';
import { roomOf } from '@clubmatch/contract/live';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { isRepeat } from '../../platform/client-ids';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { tellRoom } from '../../platform/live/announce';
import { refuseOn } from '../../platform/refusal';
import { limitRate } from '../members/rate-limits';
import { mayMeet, withinReach } from '../members/reach';
import { requireDirectMessages } from './direct';
import { pushUnlessRead } from './message-push';
import { participantsOf } from './participants';

const PAGE_SIZE = 50;

export const selectMessages = ({ db }: ClubScope) =>
  db.selectFrom('message').select(['id', 'seq', 'senderId', 'body', 'sentAt']);

export const toMessage = (
  { zone }: ClubScope,
  row: Omit<Message, 'sentAt'> & { sentAt: Date },
): Message => ({ ...row, sentAt: toClubIso(zone, row.sentAt) });

export async function readMessages(
  scope: MemberScope,
  { id, after, before }: { id: string; after?: number; before?: number },
): Promise<MessagePage> {
  const { memberIds, lastSeq, lasting, reads } = await participantsOf(scope, id);
  const newest = Math.min(lastSeq, (before ?? Infinity) - 1);
  const from = after ?? Math.max(0, newest - PAGE_SIZE);
  const rows = await selectMessages(scope)
    .where('threadId', '=', id)
    .where('seq', '>', from)
    .where('seq', '<=', Math.min(newest, from + PAGE_SIZE))
    .orderBy('seq')
    .execute();
  // Somebody who has left the thread may be out of this member's reach, and then so are their words.
  const left = [...new Set(rows.map(({ senderId }) => senderId))].filter(
    (senderId) => !memberIds.includes(senderId),
  );
  const heard = memberIds.concat(left.length > 0 ? await withinReach(scope, left) : []);
  const unheard = { body: null, ...(lasting && { hidden: true as const }) };
  const items = rows.map((row) =>
    toMessage(scope, heard.includes(row.senderId) ? row : { ...row, ...unheard }),
  );
  return { items, lastSeq, reads };
}

export async function sendMessage(
  scope: MemberScope,
  { threadId, id, body }: NewMessage,
): Promise<Message> {
  const { db, memberId: senderId, now: sentAt } = scope;
  // The thread's lock makes the order of the numbers the order of the commits.
  const { memberIds, lastSeq, isDirect } = await participantsOf(scope, threadId, true);
  if (await isRepeat(scope, id, { threadId, body })) {
    const earlier = selectMessages(scope).where('senderId', '=', senderId).where('id', '=', id);
    return toMessage(scope, await earlier.executeTakeFirstOrThrow());
  }
  if (isDirect) await requireDirectMessages(scope, memberIds);
  const message = { id, seq: lastSeq + 1, senderId, body, sentAt };

  await sql`
    with stored as (
      insert into message (thread_id, seq, id, sender_id, body, sent_at)
      values (${threadId}, ${message.seq}, ${id}, ${senderId}, ${body}, ${sentAt})
      returning *
    ), numbered as (
      update thread set last_seq = stored.seq from stored where thread.id = stored.thread_id
    )
    update participant
    set last_message_at = stored.sent_at, unread = unread + (member_id <> stored.sender_id)::int
    from stored where participant.thread_id = stored.thread_id and member_id = any (${memberIds}::uuid[])`
    .execute(db)
    .catch(refuseOn({ message_club_id_sender_id_id_key: 'id_already_used' }));

  await limitRate(scope, 'messages');
  tellRoom(scope, memberIds, { type: 'message', room: roomOf(threadId), seq: message.seq });
  pushUnlessRead(scope, threadId, message.seq);
  return toMessage(scope, message);
}

/** Only ever moves forward, and no further than the last message. */
export async function markRead(scope: MemberScope, threadId: string, upTo: number): Promise<void> {
  const { db, memberId } = scope;
  const { memberIds, lastSeq } = await participantsOf(scope, threadId, true);
  const seq = Math.min(upTo, lastSeq);
  const stillUnread = db
    .selectFrom('message')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('threadId', '=', threadId)
    .where('seq', '>', seq)
    .where('senderId', '<>', memberId)
    .where(mayMeet(scope, 'message.senderId'));
  const moved = await db
    .updateTable('participant')
    .set({ readSeq: seq, unread: stillUnread })
    .where('threadId', '=', threadId)
    .where('memberId', '=', memberId)
    .where('readSeq', '<', seq)
    .returning('memberId')
    .executeTakeFirst();
  if (!moved) return;
  tellRoom(scope, memberIds, { type: 'read', room: roomOf(threadId), memberId, seq });
}
