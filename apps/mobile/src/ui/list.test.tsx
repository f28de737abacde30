import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from '@/client/query';
import { reloader, reloadShown } from '@/client/reload';
import { refuse, renderScreen, setOnline } from '@/testing/render-screen';
import { List } from './list';
import { Screen } from './screen';
import { Text } from './text';

function Names() {
  const query = usePagedQuery('chat.conversations', {});
  return (
    <Screen title="Names" scroll={false}>
      <List
        query={query}
        items={query.items}
        keyOf={String}
        renderItem={(name) => <Text testID="name">{name}</Text>}
        empty={<Text>Nobody</Text>}
      />
    </Screen>
  );
}

const shown = () => screen.queryAllByTestId('name').map((name) => name.props.children);

function showNames(answer, options = {}) {
  const twoAtATime = ({ cursor = '0' }) => {
    const [names, end] = [answer(), Number(cursor) + 2];
    return { items: names.slice(end - 2, end), next: end < names.length ? String(end) : null };
  };
  return renderScreen(<Names />, { api: { 'chat.conversations': twoAtATime }, ...options });
}

test('a list keeps the pages it has when it is loaded again', async () => {
  let names = ['Bram', 'Daan', 'Henk', 'Noor', 'Ria'];
  await showNames(() => names);
  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));
  await waitFor(() => expect(shown()).toEqual(['Bram', 'Daan', 'Henk', 'Noor']));

  names = ['Anna', ...names];
  reloader.hear({ type: 'changed', topics: ['chat'], changes: [{ thing: 'chat' }], withinMs: 0 });
  await waitFor(() => expect(shown()).toEqual(['Anna', 'Bram', 'Daan', 'Henk']));
});

test('offline, a list stays and says how old it is', async () => {
  await showNames(() => ['Bram']);
  await screen.findByText('Bram');
  await setOnline(false);
  await act(reloadShown);
  expect(shown()).toEqual(['Bram']);
  expect(screen.getByText('Offline · last updated 12:00')).toBeOnTheScreen();
});

test('offline with nothing saved, a list says so and can be tried again', async () => {
  await showNames(() => [], { offline: true });
  await screen.findByText('No connection');
  await setOnline(true);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Nobody')).toBeOnTheScreen();
});

test('what the server no longer allows disappears', async () => {
  const answer = jest.fn(() => ['Bram']);
  await showNames(answer);
  await screen.findByText('Bram');
  answer.mockImplementation(() => refuse('not_found'));
  await act(reloadShown);
  expect(shown()).toEqual([]);
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
