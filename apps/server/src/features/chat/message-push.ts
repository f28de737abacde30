import { sql } from 'kysely';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { mayMeetEachOther } from '../members/reach';
import { defineNotice, notify } from '../notifications/notices';

/**
 * The app marks a message read only while its thread is in front of the member. Waiting for that
 * tells a reader from a backgrounded app, and from a socket that is open on a phone without signal.
 */
export const TIME_TO_READ = 3_000;

const asWritten = ({ actor, text }: { actor: string; text: string }): [string, string] => [
  actor,
  text,
];

const newMessage = defineNotice<{ seq: number }, { text: string }>('chat.message', {
  kind: 'messages',
  outsideInbox: true,
  nl: asWritten,
  en: asWritten,
  // Leaves out whoever has read it, and those from whom the thread or its sender is hidden.
  async lookUp(scope, notices) {
    const { rows } = await sql<{ id: string; text: string }>`
      select notice.id, body as text
      from notice
      join message on (thread_id, message.seq) = (notice.subject_id, (details ->> 'seq')::integer)
      join thread on thread.id = notice.subject_id
      join participant on (participant.thread_id, participant.member_id) = (thread.id, notice.member_id)
      where notice.id = any (${notices.map(({ id }) => id)}::uuid[])
        and body is not null and read_seq < message.seq
        and not exists (
          select from participant other where other.thread_id = thread.id
            and (not lasting or other.member_id = sender_id)
            and not ${mayMeetEachOther(scope, 'notice.memberId', 'other.memberId')})`.execute(
      scope.db,
    );
    return new Map(rows.map(({ id, text }) => [id, { text }]));
  },
});

export const pushMessage = defineJob<{ clubId: string; threadId: string; seq: number }>(
  'push message',
  (services, { clubId, threadId, seq }) =>
    inClub(services, clubId, 'unlocked', async (scope) => {
      const unread = await scope.db
        .selectFrom('message')
        .innerJoin('participant', 'participant.threadId', 'message.threadId')
        .select(['participant.memberId', 'senderId'])
        .where('message.threadId', '=', threadId)
        .where('message.seq', '=', seq)
        .where('readSeq', '<', seq)
        .execute();
      notify(scope, newMessage, {
        to: unread.map(({ memberId }) => memberId),
        actorId: unread[0]?.senderId,
        subject: { kind: 'chat', id: threadId },
        values: { seq },
      });
    }),
);

export const pushUnlessRead = (scope: ClubScope, threadId: string, seq: number) =>
  pushMessage.enqueue(
    scope,
    { clubId: scope.clubId, threadId, seq },
    new Date(scope.now.getTime() + TIME_TO_READ),
  );
