import { refusalError, Unreachable } from '@/client/failure';
import { createMemoryChat } from './memory-transport';
import { createThread } from './thread';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function setUp(saved?) {
  const transportOf = createMemoryChat({ pageSize: 3 });
  const [sanne, real] = [transportOf('sanne'), transportOf('tom')];
  const line = { deaf: false, failure: undefined, hear: (_event) => {}, page: real.page };
  const transport = {
    ...real,
    join(threadId, onEvent) {
      line.hear = onEvent;
      return real.join(threadId, (event) => line.deaf || onEvent(event));
    },
    page: (...args) => (line.failure ? Promise.reject(line.failure) : line.page(...args)),
  };
  const thread = createThread({ transport, threadId: 't', memberId: 'tom', saved });
  const say = (bodies) =>
    [...bodies].forEach((body) => sanne.send({ threadId: 't', id: body, body }));
  const shown = () =>
    thread.state
      .get()
      .messages?.map(({ body }) => body)
      .join('');
  return { thread, sanne, line, say, shown };
}

const savedPage = {
  items: [{ id: 'a', seq: 1, senderId: 'sanne', body: 'old', sentAt: '' }],
  lastSeq: 1,
  reads: [],
};

it('starts at the newest page, and goes back a page at a time', async () => {
  const { thread, say, shown } = setUp();
  say('abcde');
  thread.open();
  await settle();
  expect(shown()).toBe('cde');
  await thread.loadEarlier();
  expect(shown()).toBe('abcde');
});

it.each([
  ['a reconnect', ({ line }) => line.hear({ type: 'joined' }), 'abcdefgh'],
  ['a gap in the numbers', ({ say }) => say('i'), 'abcdefghi'],
])('resumes from its cursor after %s', async (_, cause, expected) => {
  const chat = setUp();
  chat.say('a');
  chat.thread.open();
  await settle();
  chat.line.deaf = true;
  chat.say('bcdefgh');
  chat.line.deaf = false;
  cause(chat);
  await settle();
  expect(chat.shown()).toBe(expected);
});

it('shows what was saved while offline, and replaces it once the server answers', async () => {
  const { thread, line, say, shown } = setUp(savedPage);
  say('ab');
  line.failure = new Unreachable();
  thread.open();
  await settle();
  expect(shown()).toBe('old');
  line.failure = undefined;
  await settle(1000);
  expect(shown()).toBe('ab');
});

it('drops what was saved when the server refuses the thread', async () => {
  const { thread, line, shown } = setUp(savedPage);
  line.failure = refusalError({ code: 'not_found' });
  thread.open();
  await settle();
  expect(shown()).toBeUndefined();
});

it('reads every page again when something may have been erased, and closes after a block', async () => {
  const { thread, line, say, shown } = setUp();
  thread.open();
  await settle();
  say('abcde');
  const { page } = line;
  line.page = async (...args) => {
    const { items, ...rest } = await page(...args);
    return {
      ...rest,
      items: items.map((item) => ('ad'.includes(item.id) ? { ...item, body: null } : item)),
    };
  };
  line.hear({ type: 'revised' });
  await settle();
  expect(shown()).toBe('bce');
  line.failure = refusalError({ code: 'not_found' });
  line.hear({ type: 'revised' });
  await settle();
  expect(shown()).toBeUndefined();
});

it('marks messages read only while they are in front of the member', async () => {
  const { thread, say } = setUp();
  thread.open();
  say('ab');
  await settle();
  expect(thread.state.get().reads).toEqual({});
  thread.watch(true);
  expect(thread.state.get().reads).toEqual({ tom: 2 });
  thread.watch(false);
  say('c');
  expect(thread.state.get().reads).toEqual({ tom: 2 });
});

it('marks what was saved as read, also while the server cannot be reached', async () => {
  const { thread, line } = setUp(savedPage);
  line.failure = new Unreachable();
  thread.open();
  thread.watch(true);
  await settle();
  expect(thread.state.get().reads).toEqual({ tom: 1 });
});

it('shows typing until the message comes, or a pause', async () => {
  const { thread, sanne, say } = setUp();
  thread.open();
  sanne.typing('t');
  expect(thread.state.get().typing).toEqual(['sanne']);
  say('a');
  expect(thread.state.get().typing).toEqual([]);
  sanne.typing('t');
  await settle(5000);
  expect(thread.state.get().typing).toEqual([]);
});
