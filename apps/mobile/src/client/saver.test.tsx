import { act, screen } from '@testing-library/react-native';
import { refuse, renderScreen, setOnline, tom } from '@/testing/render-screen';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { remember } from './cache';
import { useQuery } from './query';
import { createSaver, load } from './saver';

const MINUTE = 60_000;
const news = (thing, withinMs) => ({ type: 'changed', topics: [], changes: [{ thing }], withinMs });
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

let saver;
afterEach(() => {
  saver?.stop();
  jest.useRealTimers();
});

function Unread() {
  const { data } = useQuery('chat.unread');
  return (
    <Screen title="Chats">
      <Text>{`${data?.items.length} unread`}</Text>
    </Screen>
  );
}

async function startSaving(api, shown = <></>) {
  await renderScreen(shown, { api });
  jest.useFakeTimers();
  saver = createSaver(tom.id, () => [
    load('chat.unread', undefined, { own: true }),
    load('courts.list', undefined),
  ]);
  saver.catchUp();
  await pass(MINUTE);
}

test("the member's own news is saved soon, and the club's waits until a reply is an hour old", async () => {
  const [unread, courts] = [jest.fn(() => ({ items: [] })), jest.fn(() => ({ items: [] }))];
  const requests = () => [unread.mock.calls.length, courts.mock.calls.length];
  await startSaving({ 'chat.unread': unread, 'courts.list': courts });
  expect(requests()).toEqual([1, 1]);

  saver.hear(news('courtList', 5000));
  saver.hear(news('everything', 5000));
  saver.hear(news('profile', 0));
  await pass(MINUTE);
  expect(requests()).toEqual([1, 1]);

  for (let message = 0; message < 5; message++) saver.hear(news('chat', 0));
  await pass(MINUTE);
  expect(requests()).toEqual([2, 1]);

  await pass(80 * MINUTE);
  expect(requests()).toEqual([3, 2]);
});

test('a refusal holds up nothing, and is not asked for again in every pass', async () => {
  const [unread, courts] = [jest.fn(() => refuse('not_found')), jest.fn(() => ({ items: [] }))];
  await startSaving({ 'chat.unread': unread, 'courts.list': courts });
  await pass(40 * MINUTE);
  expect(unread).toHaveBeenCalledTimes(1);
  expect(courts).toHaveBeenCalledTimes(1);
});

test('without signal, a screen shows what was saved after it last loaded', async () => {
  let items = [];
  const api = { 'chat.unread': () => ({ items }), 'courts.list': () => ({ items: [] }) };
  await startSaving(api, <Unread />);
  items = [{ threadId: 'thread', unread: 1 }];
  saver.hear(news('chat', 0));
  await pass(MINUTE);
  expect(screen.getByText('0 unread')).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('"last updated" is the age of what that screen shows', async () => {
  await renderScreen(<></>, { offline: true });
  remember(
    [tom.id, 'chat.unread', undefined, false],
    [{ items: [] }],
    Date.now() - 72 * 60 * MINUTE,
  );
  remember([tom.id, 'courts.list', undefined, false], [{ items: [] }]);
  await act(async () => screen.rerender(<Unread />));
  expect(screen.getByText(/^Offline · last updated Sunday/)).toBeOnTheScreen();
});
