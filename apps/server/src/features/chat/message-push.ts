import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { withinReach } from '../members/reach';
import { deliver } from '../notifications/delivery';
import { defineNotice, wordNotice } from '../notifications/notices';

/**
 * The app marks a message read only while its thread is in front of the member. Waiting for that
 * tells a reader from a backgrounded app, and from a socket that is open on a phone without signal.
 */
export const TIME_TO_READ = 3_000;

const asWritten = ({ name, body }: { name: string; body: string }) => ({ title: name, body });
const newMessage = defineNotice({ kind: 'messages', nl: asWritten, en: asWritten });

/** Leaves out whoever has read it, and those to whom the thread does not exist any more. */
async function unreadBy(scope: ClubScope, threadId: string, seq: number) {
  const rows = await scope.db
    .selectFrom('message')
    .innerJoin('member', 'member.id', 'message.senderId')
    .innerJoin('participant', 'participant.threadId', 'message.threadId')
    .select(['participant.memberId', 'readSeq', 'senderId', 'member.displayName as name', 'body'])
    .where('message.threadId', '=', threadId)
    .where('message.seq', '=', seq)
    .execute();
  const everybody = rows.map(({ memberId }) => memberId);
  const unread = [];
  for (const row of rows) {
    if (row.readSeq >= seq || row.memberId === row.senderId) continue;
    const reached = await withinReach({ ...scope, memberId: row.memberId }, everybody);
    if (reached.length === everybody.length) unread.push(row);
  }
  return unread;
}

export const pushMessage = defineJob<{ clubId: string; threadId: string; seq: number }>(
  'push message',
  async (services, { clubId, threadId, seq }) => {
    const unread = await inClub(services, clubId, 'read', (scope) =>
      unreadBy(scope, threadId, seq),
    );
    const { name, body, senderId } = unread[0] ?? {};
    if (!name || !body) return;
    await deliver(services, {
      ...wordNotice(newMessage, { name, body }),
      clubId,
      memberIds: unread.map(({ memberId }) => memberId),
      path: `/chat/${threadId}`,
      quotes: senderId,
    });
  },
);

export const pushUnlessRead = (scope: ClubScope, threadId: string, seq: number) =>
  pushMessage.enqueue(
    scope,
    { clubId: scope.clubId, threadId, seq },
    new Date(scope.now.getTime() + TIME_TO_READ),
  );
