import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { mayMeet } from '../members/reach';

/** Everybody in a thread. To anyone else, and to two in it who may not meet, it does not exist. */
export async function participantsOf(scope: MemberScope, threadId: string, lock = false) {
  const { db, memberId } = scope;
  const participants = await db
    .selectFrom('thread')
    .innerJoin('participant', 'participant.threadId', 'thread.id')
    .select(['memberId', 'readSeq', 'lastSeq'])
    .select(mayMeet(scope, 'participant.memberId').as('inReach'))
    .where('thread.id', '=', threadId)
    .$if(lock, (query) => query.forNoKeyUpdate('thread'))
    .execute();
  const own = participants.find((participant) => participant.memberId === memberId);
  if (!own || !participants.every(({ inReach }) => inReach)) throw notFound();
  return {
    lastSeq: own.lastSeq,
    memberIds: participants.map((participant) => participant.memberId),
    reads: participants.map(({ memberId, readSeq }) => ({ memberId, seq: readSeq })),
  };
}
