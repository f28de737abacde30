import { createReloader } from './reloader';

const changed = (thing, withinMs, about) => ({
  type: 'changed',
  topics: [],
  changes: [{ thing, about }],
  withinMs,
});

function reading(reloader, route, { input, reply = {}, shown = true } = {}) {
  const reader = {
    route,
    input,
    shown,
    reply: () => reply,
    isShown: () => reader.shown,
    load: jest.fn(async () => {}),
  };
  return Object.assign(reader, { stop: reloader.watch(reader) });
}

const loads = (...readers) => readers.map(({ load }) => load.mock.calls.length);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a member's own news reloads what is made from it, once and at once", async () => {
  const reloader = createReloader(() => 0.5);
  const [badge, agenda] = [reading(reloader, 'agenda.get'), reading(reloader, 'agenda.get')];
  const unread = reading(reloader, 'chat.unread');
  reloader.hear(changed('plans', 0));
  reloader.hear(changed('plans', 0));
  await pass(50);
  expect(loads(badge, agenda, unread)).toEqual([1, 0, 0]);
});

test("the club's news waits for a random moment, and then comes once in each period", async () => {
  const reloader = createReloader(() => 0.5);
  const feed = reading(reloader, 'feed.list');
  const counts = [];
  for (let second = 0; second < 25; second++) {
    reloader.hear(changed('results', 10_000));
    await pass(1000);
    counts.push(...loads(feed));
  }
  expect([1, 2, 3].map((count) => counts.indexOf(count) + 1)).toEqual([5, 15, 25]);
});

test("a member's own news does not wait behind the club's", async () => {
  const reloader = createReloader(() => 0.5);
  const agenda = reading(reloader, 'agenda.get');
  reloader.hear(changed('courts', 10_000));
  reloader.hear(changed('plans', 0));
  await pass(50);
  expect(loads(agenda)).toEqual([1]);
  await pass(10_000);
  expect(loads(agenda)).toEqual([1]);
});

test("the club's news is loaded one request at a time, and own news overtakes it", async () => {
  const reloader = createReloader(() => 0);
  const [feed, ranking, agenda] = ['feed.list', 'ratings.ranking', 'agenda.get'].map((route) =>
    reading(reloader, route),
  );
  const answers = [];
  feed.load.mockImplementation(() => new Promise((answer) => answers.push(answer)));
  for (let second = 0; second < 5; second++) {
    reloader.hear(changed('everything', 500));
    await pass(1000);
  }
  expect(loads(feed, ranking, agenda)).toEqual([1, 0, 0]);

  reloader.hear(changed('plans', 0));
  await pass(50);
  answers[0]();
  await pass(0);
  expect([feed, ranking, agenda].map(({ load }) => load.mock.calls.flat())).toEqual([
    ['background', 'background'],
    ['background'],
    ['foreground'],
  ]);
});

test('a reply counts as current while it has a reader, until news outdates it', async () => {
  const reloader = createReloader(() => 0);
  const isCurrent = () => reloader.isCurrent({ route: 'agenda.get', input: undefined });
  const agenda = reading(reloader, 'agenda.get', { shown: false });
  expect(isCurrent()).toBe(true);
  reloader.hear(changed('plans', 0));
  await pass(1000);
  expect(isCurrent()).toBe(false);
  agenda.shown = true;
  reloader.loadWhatCameIntoView();
  expect(isCurrent()).toBe(true);
  agenda.stop();
  expect(isCurrent()).toBe(false);
});

test('news about a sport leaves the other sports alone', async () => {
  const reloader = createReloader(() => 0);
  const searches = ['tennis', 'padel'].map((sport) =>
    reading(reloader, 'find.search', { input: { sport } }),
  );
  reloader.hear(changed('freeTime', 500, ['padel']));
  await pass(500);
  expect(loads(...searches)).toEqual([0, 1]);
});

test('after a reconnect the screen in front is spread out, and the rest waits until it is shown', async () => {
  const reloader = createReloader(() => 0.5);
  const [find, feed] = [
    reading(reloader, 'find.search'),
    reading(reloader, 'feed.list', { shown: false }),
  ];
  reloader.hear(changed('posts', 10_000));
  reloader.hear({ type: 'ready', withinMs: 500 });
  await pass(4999);
  expect(loads(find, feed)).toEqual([0, 0]);
  await pass(60_000);
  expect(loads(find, feed)).toEqual([1, 0]);

  feed.shown = true;
  reloader.loadWhatCameIntoView();
  reloader.loadWhatCameIntoView();
  expect(loads(find, feed)).toEqual([1, 1]);
});

test("the member's own write takes over the reload that its frame asked for", async () => {
  const reloader = createReloader(() => 0.5);
  const [agenda, closed] = [reading(reloader, 'agenda.get'), reading(reloader, 'duos.mine')];
  reloader.hear(changed('plans', 0));
  closed.stop();
  await reloader.reloadNow();
  await pass(1000);
  expect(loads(agenda, closed)).toEqual([1, 0]);
});
