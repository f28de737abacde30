import type { Conversation, Message } from '@clubmatch/contract/chat';
import { type Person } from '@clubmatch/contract/fields';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, pastTime } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { takesDirectMessages } from '../members/clubmate-page';
import { mayMeet } from '../members/reach';
import { toMessage } from './messages';

const PAGE_SIZE = 20;

const others = (scope: MemberScope) => sql<Person[]>`(
  select coalesce(json_agg(${personIn('other.memberId')} order by other.member_id), '[]')
  from participant other where other.thread_id = thread.id and other.member_id <> own.member_id
    and (not lasting or ${mayMeet(scope, 'other.memberId')})
)`;

const lastMessage = (scope: MemberScope) => sql<Message | null>`(
  select json_build_object('id', id, 'seq', seq, 'senderId', sender_id, 'sentAt', sent_at, 'body', case
    when (select true from participant where thread_id = thread.id and member_id = sender_id) then body
    when ${mayMeet(scope, 'message.senderId')} then body end)
  from message where thread_id = thread.id and (not lasting or ${mayMeet(scope, 'message.senderId')})
  order by seq desc limit 1
)`;

const existsForMember = (scope: MemberScope) => sql<boolean>`(
  (select lasting from thread where id = own.thread_id) or (
    select bool_and(${mayMeet(scope, 'other.memberId')})
    from participant other where other.thread_id = own.thread_id)
)`;

const isClosed = sql<boolean>`subject_kind = 'direct' and not (
  select bool_and(${takesDirectMessages('other.memberId')})
  from participant other where other.thread_id = thread.id)`;

const selectConversations = (scope: MemberScope) =>
  scope.db
    .selectFrom('participant as own')
    .innerJoin('thread', 'thread.id', 'own.threadId')
    .select(['thread.id', 'subjectKind', 'subjectId', 'sport', 'startsAt', 'title', 'unread'])
    .select([others(scope).as('others'), lastMessage(scope).as('last'), isClosed.as('closed')])
    .where('own.memberId', '=', scope.memberId)
    .where(existsForMember(scope));

type Row = Awaited<ReturnType<ReturnType<typeof selectConversations>['executeTakeFirstOrThrow']>>;

function toConversation(scope: MemberScope, row: Row): Conversation {
  const { id, subjectKind, subjectId, sport, startsAt, title, others, unread, last } = row;
  const start = startsAt && toClubIso(scope.zone, startsAt);
  return {
    id,
    about: { kind: subjectKind, id: subjectId, sport, startsAt: start, ...(title && { title }) },
    others,
    unread,
    ...(row.closed && { closed: true }),
    last: last && toMessage(scope, { ...last, sentAt: new Date(last.sentAt) }),
  };
}

export async function readConversation(scope: MemberScope, id: string): Promise<Conversation> {
  const query = selectConversations(scope).where('own.threadId', '=', id);
  return toConversation(scope, await query.executeTakeFirstOrThrow(notFound));
}

export async function listConversations(scope: MemberScope, cursor: string | undefined) {
  const rows = await selectConversations(scope)
    .select('own.lastMessageAt')
    .where('own.lastMessageAt', 'is not', null)
    .$narrowType<{ lastMessageAt: Date }>()
    .where(pastTime(cursor, sql`own.last_message_at, own.thread_id`, '<'))
    .orderBy('own.lastMessageAt', 'desc')
    .orderBy('own.threadId', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const { items, next } = pageOf(rows, PAGE_SIZE, (last) => [last.lastMessageAt, last.id]);
  return { items: items.map((row) => toConversation(scope, row)), next };
}

export const unreadThreads = (scope: MemberScope) =>
  scope.db
    .selectFrom('participant as own')
    .select(['threadId', 'unread'])
    .where('memberId', '=', scope.memberId)
    .where(existsForMember(scope))
    .where('unread', '>', sql.lit(0))
    .execute();
