import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { mayMeet } from '../members/reach';

/**
 * Those in a thread whom the member may meet. To anyone outside it, the thread does not exist. Nor
 * does it to two in it who may not meet, unless it is a lasting chat.
 */
export async function participantsOf(scope: MemberScope, threadId: string, lock = false) {
  const { db, memberId } = scope;
  const participants = await db
    .selectFrom('thread')
    .innerJoin('participant', 'participant.threadId', 'thread.id')
    .select(['memberId', 'readSeq', 'lastSeq', 'lasting', 'subjectKind'])
    .select(mayMeet(scope, 'participant.memberId').as('inReach'))
    .where('thread.id', '=', threadId)
    .$if(lock, (query) => query.forNoKeyUpdate('thread'))
    .execute();
  const own = participants.find((participant) => participant.memberId === memberId);
  const reached = participants.filter(({ inReach }) => inReach);
  if (!own || (!own.lasting && reached.length < participants.length)) throw notFound();
  return {
    lastSeq: own.lastSeq,
    lasting: own.lasting,
    isDirect: own.subjectKind === 'direct',
    memberIds: reached.map((participant) => participant.memberId),
    reads: reached.map(({ memberId, readSeq }) => ({ memberId, seq: readSeq })),
  };
}
