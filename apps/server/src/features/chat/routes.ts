import { forMember } from '../../platform/http/implement';
import { listConversations, readConversation, unreadThreads } from './conversations';
import { hasDirectMessagesOn, openDirectThread, switchDirectMessages } from './direct';
import { markRead, readMessages, sendMessage } from './messages';

const { chat } = forMember;

export const chatRoutes = {
  conversations: chat.conversations.handler(({ context: { scope }, input }) =>
    listConversations(scope, input.cursor),
  ),
  unread: chat.unread.handler(async ({ context: { scope } }) => ({
    items: await unreadThreads(scope),
  })),
  thread: chat.thread.handler(({ context: { scope }, input }) => readConversation(scope, input.id)),
  messages: chat.messages.handler(({ context: { scope }, input }) => readMessages(scope, input)),
  openDirect: chat.openDirect.handler(async ({ context: { scope }, input }) => ({
    threadId: await openDirectThread(scope, input.id),
  })),
  direct: chat.direct.handler(async ({ context: { scope } }) => ({
    on: await hasDirectMessagesOn(scope),
  })),
  switchDirect: chat.switchDirect.handler(({ context: { scope }, input }) =>
    switchDirectMessages(scope, input.on),
  ),
  send: chat.send.handler(({ context: { scope }, input }) => sendMessage(scope, input)),
  markRead: chat.markRead.handler(({ context: { scope }, input }) =>
    markRead(scope, input.id, input.seq),
  ),
};
