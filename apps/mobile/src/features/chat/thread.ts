import type { Message, MessagePage } from '@clubmatch/contract/chat';
import { backoff } from '../../client/backoff';
import { isFinal } from '../../client/failure';
import { createStore } from '../../client/store';
import { lastWithoutGap, unknownThread, withNews, type ThreadState } from './thread-state';
import type { ChatTransport, RoomEvent } from './transport';

const TYPING_EVERY = 3000;
const TYPING_LASTS = 5000;

type Options = {
  transport: ChatTransport;
  threadId: string;
  memberId: string;
  /** Shown until the server has answered. */
  saved?: MessagePage;
};

export type Thread = ReturnType<typeof createThread>;

/** One thread as a member sees it. Whenever it may have missed something, it resumes from its cursor. */
export function createThread({ transport, threadId, memberId, saved }: Options) {
  const state = createStore(
    saved ? withNews({ ...unknownThread, messages: [] }, saved) : unknownThread,
  );
  const change = (next: Partial<ThreadState>) => state.set({ ...state.get(), ...next });
  const messages = () => state.get().messages ?? [];

  /** Every message up to here is known. Undefined until the server has first answered. */
  let cursor: number | undefined;
  let phase: 'idle' | 'fetching' | 'fetchingAndBehind' = 'idle';
  let isOpen = false;
  let isWatched = false;
  let failures = 0;
  let markedReadUpTo = 0;
  let typedAt = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const typists = new Map<string, ReturnType<typeof setTimeout>>();

  function learn(news: Partial<MessagePage>) {
    state.set(withNews(state.get(), news));
    if (cursor !== undefined) cursor = lastWithoutGap(messages(), cursor);
    sendReadMark();
  }

  function sendReadMark() {
    const upTo = cursor ?? saved?.lastSeq ?? 0;
    const known = Math.max(markedReadUpTo, state.get().reads[memberId] ?? 0);
    const isUnread = ({ seq, senderId }: Message) =>
      seq > known && seq <= upTo && senderId !== memberId;
    if (!isWatched || !messages().some(isUnread)) return;
    markedReadUpTo = upTo;
    transport.markRead(threadId, upTo).catch((error: unknown) => {
      markedReadUpTo = 0;
      tryAgainLater(error);
    });
  }

  function tryAgainLater(error: unknown) {
    clearTimeout(retry);
    if (isOpen && !isFinal(error)) retry = setTimeout(() => void catchUp(), backoff(failures++));
  }

  /** Answers whether there is more. */
  async function fetchNext() {
    const page = await transport.page(threadId, cursor === undefined ? {} : { after: cursor });
    if (cursor === undefined) {
      // The saved messages are dropped, because one of them may have been erased meanwhile.
      change({ messages: messages().filter(({ seq }) => seq > page.lastSeq) });
      cursor = page.lastSeq;
    }
    learn(page);
    return cursor < page.lastSeq;
  }

  async function catchUp() {
    if (phase !== 'idle') return void (phase = 'fetchingAndBehind');
    const fellBehind = () => phase === 'fetchingAndBehind';
    try {
      do phase = 'fetching';
      while (((await fetchNext()) || fellBehind()) && isOpen);
      failures = 0;
      change({ error: undefined });
    } catch (error) {
      if (isFinal(error)) cursor = undefined;
      change(isFinal(error) ? { ...unknownThread, error } : { error });
      tryAgainLater(error);
    }
    phase = 'idle';
  }

  /** Fetches again every message that is shown. */
  async function reread(after = (messages()[0]?.seq ?? 1) - 1): Promise<void> {
    const page = await transport.page(threadId, { after });
    learn(page);
    const reached = page.items.at(-1)?.seq ?? page.lastSeq;
    if (isOpen && reached < page.lastSeq) await reread(reached);
  }

  function setTyping(typist: string, isTyping: boolean) {
    clearTimeout(typists.get(typist));
    if (isTyping)
      typists.set(
        typist,
        setTimeout(() => setTyping(typist, false), TYPING_LASTS),
      );
    else if (!typists.delete(typist)) return;
    change({ typing: [...typists.keys()] });
  }

  function hear(event: RoomEvent) {
    if (event.type === 'joined') return void catchUp();
    if (event.type === 'revised')
      return void (cursor === undefined ? catchUp() : reread().catch(catchUp));
    if (event.type === 'typing') return setTyping(event.memberId, true);
    if (event.type === 'read') return learn({ reads: [event] });
    setTyping(event.message.senderId, false);
    learn({ items: [event.message] });
    if (event.message.seq > (cursor ?? 0)) void catchUp();
  }

  return {
    state,
    refresh: catchUp,

    /** Returns the way to close it. */
    open() {
      isOpen = true;
      const leave = transport.join(threadId, hear);
      void catchUp();
      return () => {
        isOpen = false;
        leave();
        clearTimeout(retry);
        for (const typist of [...typists.keys()]) setTyping(typist, false);
      };
    },

    /** Messages count as read only while the member has the thread in front of them. */
    watch(watched: boolean) {
      isWatched = watched;
      sendReadMark();
    },

    async loadEarlier() {
      const before = messages()[0]?.seq ?? 1;
      if (before > 1 && cursor !== undefined) learn(await transport.page(threadId, { before }));
    },

    send(id: string, body: string) {
      typedAt = 0;
      return transport.send({ threadId, id, body });
    },

    typing() {
      if (Date.now() - typedAt < TYPING_EVERY) return;
      typedAt = Date.now();
      transport.typing(threadId);
    },
  };
}
