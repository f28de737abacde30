import type { Message, MessagePage, NewMessage } from '@clubmatch/contract/chat';

export type RoomEvent =
  // From here on nothing is missed, until the next `joined`.
  | { type: 'joined' }
  // Messages may have been erased, or the thread closed by a block.
  | { type: 'revised' }
  | { type: 'message'; message: Message }
  | { type: 'typing'; memberId: string }
  | { type: 'read'; memberId: string; seq: number };

export type Cursor = { after?: number; before?: number };

/** All that a thread needs from the outside world. */
export interface ChatTransport {
  /** Stays in the thread's room, through any number of reconnects. Returns the way to leave. */
  join(threadId: string, onEvent: (event: RoomEvent) => void): () => void;
  /** With an empty cursor, the newest page. */
  page(threadId: string, cursor: Cursor): Promise<MessagePage>;
  /** Resolves once the message cannot be lost. It comes back as an event when it is stored. */
  send(message: NewMessage): Promise<void>;
  typing(threadId: string): void;
  /** Like a message, the mark waits on the device until it can be sent. */
  markRead(threadId: string, seq: number): Promise<unknown>;
}
