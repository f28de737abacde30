/** For threads whose players come and go. */
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { includesGuest } from '../members/guests';

/** The newcomer can read what was said, and none of it counts as unread. A guest is in no thread. */
export async function joinThread(scope: ClubScope, threadId: string, memberId: string) {
  await sql`
    insert into participant (thread_id, member_id, read_seq, last_message_at)
    select id, ${memberId}, last_seq,
      (select sent_at from message where thread_id = thread.id and seq = last_seq)
    from thread where id = ${threadId} and not ${includesGuest([memberId])} for no key update
    on conflict do nothing`.execute(scope.db);
}

export async function leaveThread(scope: ClubScope, threadId: string, memberId: string) {
  await scope.db
    .deleteFrom('participant')
    .where('threadId', '=', threadId)
    .where('memberId', '=', memberId)
    .execute();
}
