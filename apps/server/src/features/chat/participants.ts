import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';

/** Everybody in a thread. To anyone else, the thread does not exist. */
export async function participantsOf(
  { db, memberId }: MemberScope,
  threadId: string,
  lock = false,
) {
  const participants = await db
    .selectFrom('thread')
    .innerJoin('participant', 'participant.threadId', 'thread.id')
    .select(['memberId', 'readSeq', 'lastSeq'])
    .where('thread.id', '=', threadId)
    .$if(lock, (query) => query.forNoKeyUpdate('thread'))
    .execute();
  const own = participants.find((participant) => participant.memberId === memberId);
  if (!own) throw notFound();
  return {
    lastSeq: own.lastSeq,
    memberIds: participants.map((participant) => participant.memberId),
    reads: participants.map(({ memberId, readSeq }) => ({ memberId, seq: readSeq })),
  };
}
