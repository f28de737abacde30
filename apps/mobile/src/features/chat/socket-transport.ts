import type { Message, NewMessage } from '@clubmatch/contract/chat';
import type { Change } from '@clubmatch/contract/changes';
import { roomOf } from '@clubmatch/contract/live';
import type { call as callRoute } from '@/client/api';
import type { createLiveSocket } from '@/client/live-socket';
import type { createOutbox } from '@/client/outbox-queue';
import type { ChatTransport } from './transport';

type Client = {
  live: ReturnType<typeof createLiveSocket>;
  outbox: ReturnType<typeof createOutbox>;
  call: typeof callRoute;
};

/** A message can be erased, or its sender can get out of reach. */
const revisesMessages = ({ thing }: Change) => thing === 'threads' || thing === 'everything';

/** News comes over the WebSocket. Messages and read marks leave through the outbox, which outlasts it. */
export function createSocketTransport({ live, outbox, call }: Client): ChatTransport {
  /** Two screens on the stack can show one thread. */
  const visits = new Map<string, number>();

  return {
    join(threadId, onEvent) {
      const room = roomOf(threadId);
      const enter = () => live.send({ type: 'join', room });
      const subscriptions = [
        live.subscribe((frame) => {
          if (frame.type === 'ready') enter();
          else if (frame.type === 'changed' && frame.changes.some(revisesMessages))
            onEvent({ type: 'revised' });
          else if (frame.type !== 'refused' && 'room' in frame && frame.room === room)
            onEvent(frame);
        }),
        outbox.outcomes.subscribe((outcome) => {
          if (outcome.kind !== 'sent' || outcome.entry.route !== 'chat.send') return;
          if ((outcome.entry.input as NewMessage).threadId === threadId)
            onEvent({ type: 'message', message: outcome.output as Message });
        }),
      ];
      visits.set(room, (visits.get(room) ?? 0) + 1);
      enter();

      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        const left = (visits.get(room) ?? 1) - 1;
        if (left > 0) return void visits.set(room, left);
        visits.delete(room);
        live.send({ type: 'leave', room });
      };
    },
    page: (id, cursor) => call('chat.messages', { id, ...cursor }),
    send: (input) => outbox.add({ id: input.id, route: 'chat.send', input }),
    typing: (threadId) => void live.send({ type: 'typing', room: roomOf(threadId) }),
    async markRead(id, seq) {
      const prefix = `read-${id}-`;
      await outbox.add({ id: `${prefix}${seq}`, route: 'chat.markRead', input: { id, seq } });
      // The newest mark covers the earlier ones.
      const marks = outbox.entries.get().filter((entry) => entry.id.startsWith(prefix));
      await Promise.all(marks.slice(0, -1).map((entry) => outbox.discard(entry.id)));
    },
  };
}
