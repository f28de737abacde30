import type { Message } from '@clubmatch/contract/chat';
import { createSignal } from '@/client/store';
import type { ChatTransport, RoomEvent } from './transport';

/** Chat with no server, for tests and for working on a screen. Each member takes a transport. */
export function createMemoryChat({ pageSize = 50, sentAt = '2027-01-06T12:00:00+01:00' } = {}) {
  const openRoom = () => ({
    messages: [] as Message[],
    reads: new Map<string, number>(),
    events: createSignal<RoomEvent>(),
  });
  const rooms = new Map<string, ReturnType<typeof openRoom>>();
  function roomFor(threadId: string) {
    const room = rooms.get(threadId) ?? openRoom();
    rooms.set(threadId, room);
    return room;
  }

  return (memberId: string): ChatTransport => ({
    join(threadId, onEvent) {
      onEvent({ type: 'joined' });
      return roomFor(threadId).events.subscribe((event) => {
        if (event.type !== 'typing' || event.memberId !== memberId) onEvent(event);
      });
    },

    page(threadId, { after, before }) {
      const { messages, reads } = roomFor(threadId);
      const items =
        after === undefined
          ? messages.slice(0, before && before - 1).slice(-pageSize)
          : messages.slice(after, after + pageSize);
      return Promise.resolve({
        items,
        lastSeq: messages.length,
        reads: [...reads].map(([reader, seq]) => ({ memberId: reader, seq })),
      });
    },

    send({ threadId, id, body }) {
      const { messages, events } = roomFor(threadId);
      if (!messages.some((message) => message.id === id)) {
        const message = { id, seq: messages.length + 1, senderId: memberId, body, sentAt };
        messages.push(message);
        events.emit({ type: 'message', message });
      }
      return Promise.resolve();
    },

    typing: (threadId) => roomFor(threadId).events.emit({ type: 'typing', memberId }),

    markRead(threadId, seq) {
      const { reads, events } = roomFor(threadId);
      reads.set(memberId, Math.max(seq, reads.get(memberId) ?? 0));
      return Promise.resolve(events.emit({ type: 'read', memberId, seq }));
    },
  });
}
