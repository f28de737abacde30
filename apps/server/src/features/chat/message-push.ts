import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { deliver } from '../notifications/delivery';
import { defineNotice, wordNotice } from '../notifications/notices';

/**
 * The app marks a message read only while its thread is in front of the member. Waiting for that
 * tells a reader from a backgrounded app, and from a socket that is open on a phone without signal.
 */
export const TIME_TO_READ = 3_000;

const asWritten = ({ name, body }: { name: string; body: string }) => ({ title: name, body });
const newMessage = defineNotice({ kind: 'messages', nl: asWritten, en: asWritten });

export const pushMessage = defineJob<{ clubId: string; threadId: string; seq: number }>(
  'push message',
  async (services, { clubId, threadId, seq }) => {
    const unread = await inClub(services, clubId, 'read', ({ db }) =>
      db
        .selectFrom('message')
        .innerJoin('member', 'member.id', 'message.senderId')
        .innerJoin('participant', 'participant.threadId', 'message.threadId')
        .select(['participant.memberId', 'member.displayName as name', 'message.body'])
        .where('message.threadId', '=', threadId)
        .where('message.seq', '=', seq)
        .where('participant.readSeq', '<', seq)
        .whereRef('participant.memberId', '<>', 'message.senderId')
        .execute(),
    );
    const { name, body } = unread[0] ?? {};
    if (!name || !body) return;
    await deliver(services, {
      ...wordNotice(newMessage, { name, body }),
      clubId,
      memberIds: unread.map(({ memberId }) => memberId),
      path: `/chat/${threadId}`,
    });
  },
);

export const pushUnlessRead = (scope: ClubScope, threadId: string, seq: number) =>
  pushMessage.enqueue(
    scope,
    { clubId: scope.clubId, threadId, seq },
    new Date(scope.now.getTime() + TIME_TO_READ),
  );
