import { MAX_MESSAGE_LENGTH, subjectKinds } from '@clubmatch/domain/chat';
import { type } from 'arktype';
import { ById, ClubTime, Id, NextCursor, Paging, Person, Sport, queryNumber, text } from './fields';
import { madeFrom, memberRoute, unlocked } from './route';

export const chatRefusals = { direct_messages_off: 409 } as const;

const MAX_SEQ = 2 ** 31 - 1;

/** `seq` numbers a thread's messages from 1, without gaps. An erased message has no body. */
export const Message = type({
  id: 'string',
  seq: 'number',
  senderId: 'string',
  body: 'string | null',
  sentAt: ClubTime,
  /** In a lasting chat: from somebody whom the reader may not meet, so it is not shown at all. */
  'hidden?': 'true',
});
export type Message = typeof Message.infer;

export const Conversation = type({
  id: 'string',
  about: {
    kind: type.enumerated(...subjectKinds),
    id: 'string',
    /** Null for a direct chat. */
    sport: Sport.or('null'),
    startsAt: ClubTime.or('null'),
    /** The name of a group or a club evening. */
    'title?': 'string',
  },
  others: Person.array(),
  unread: 'number',
  last: Message.or('null'),
  /** A direct chat that takes no new messages, since one of the two has left or switched them off. */
  'closed?': 'true',
});
export type Conversation = typeof Conversation.infer;

export const MessagePage = type({
  /** Oldest first. */
  items: Message.array(),
  /** The newest message of the thread, which may be beyond this page. */
  lastSeq: 'number',
  /** How far each participant has read. */
  reads: type({ memberId: 'string', seq: 'number' }).array(),
});
export type MessagePage = typeof MessagePage.infer;

export const NewMessage = type({ threadId: Id, id: Id, body: text(MAX_MESSAGE_LENGTH) });
export type NewMessage = typeof NewMessage.infer;

export const chat = {
  conversations: memberRoute('GET', '/threads', 'Threads with messages, the latest first')
    .meta(madeFrom('chat', 'threads', 'profile'))
    .input(Paging)
    .output(type({ items: Conversation.array(), next: NextCursor })),
  unread: memberRoute('GET', '/unread-messages', 'The threads with unread messages')
    .meta(madeFrom('chat', 'threads'))
    .output(type({ items: type({ threadId: 'string', unread: 'number' }).array() })),
  thread: memberRoute('GET', '/threads/{id}', 'One thread')
    .meta(madeFrom('chat', 'threads', 'profile'))
    .input(ById)
    .output(Conversation),
  messages: memberRoute(
    'GET',
    '/threads/{id}/messages',
    'A page of messages: those after a number, those before one, or else the newest',
  )
    .meta(madeFrom('chat', 'threads'))
    .input(ById.merge({ 'after?': queryNumber(0, MAX_SEQ), 'before?': queryNumber(1, MAX_SEQ) }))
    .output(MessagePage),
  openDirect: memberRoute('PUT', '/clubmates/{id}/thread', 'The direct chat with a clubmate')
    .input(ById)
    .output(type({ threadId: 'string' })),
  direct: memberRoute('GET', '/me/direct-messages', 'Whether you take direct messages')
    .meta(madeFrom('profile'))
    .output(type({ on: 'boolean' })),
  switchDirect: memberRoute('PUT', '/me/direct-messages', 'Switch direct messages on or off').input(
    type({ on: 'boolean' }),
  ),
  send: memberRoute('POST', '/threads/{threadId}/messages', 'Send; the same id is one message')
    .meta(unlocked)
    .input(NewMessage)
    .output(Message),
  markRead: memberRoute('PUT', '/threads/{id}/read', 'Say how far you have read')
    .meta(unlocked)
    .input(ById.merge({ seq: type('number.integer >= 0').atMost(MAX_SEQ) })),
};
