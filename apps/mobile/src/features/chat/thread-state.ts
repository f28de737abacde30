import type { Message, MessagePage } from '@clubmatch/contract/chat';

export type ThreadState = {
  /** Oldest first. Undefined until something is known. */
  messages: readonly Message[] | undefined;
  /** How far each participant has read. */
  reads: Readonly<Record<string, number>>;
  typing: readonly string[];
  /** Why the last attempt to catch up failed. */
  error: unknown;
};

export const unknownThread: ThreadState = {
  messages: undefined,
  reads: {},
  typing: [],
  error: undefined,
};

/** News may come twice and in any order: a message is known by its number, and reading only advances. */
export function withNews(
  state: ThreadState,
  { items = [], reads = [] }: Partial<MessagePage>,
): ThreadState {
  const bySeq = new Map([...(state.messages ?? []), ...items].map((item) => [item.seq, item]));
  const furthest = { ...state.reads };
  for (const { memberId, seq } of reads)
    furthest[memberId] = Math.max(seq, furthest[memberId] ?? 0);
  const messages =
    items.length > 0 ? [...bySeq.values()].sort((a, b) => a.seq - b.seq) : state.messages;
  return { ...state, messages, reads: furthest };
}

/** The highest message number that can be reached from `seq` without a gap. */
export function lastWithoutGap(messages: readonly Message[], seq: number) {
  return messages.reduce((end, message) => (message.seq === end + 1 ? message.seq : end), seq);
}

/** The end of a thread, in the shape in which the server would give it. */
export function toPage({ messages = [], reads }: ThreadState, size: number): MessagePage {
  return {
    items: messages.slice(-size),
    lastSeq: messages.at(-1)?.seq ?? 0,
    reads: Object.entries(reads).map(([memberId, seq]) => ({ memberId, seq })),
  };
}
