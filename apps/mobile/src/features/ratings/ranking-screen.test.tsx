import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, tom } from '@/testing/render-screen';
import { lotte } from '../results/testing';
import { RankingScreen } from './ranking-screen';

const own = { holderId: tom.id, players: [tom], rating: 1138, position: 1204 };
const leader = { holderId: lotte.id, players: [lotte], rating: 1512, position: 1 };
const place = {
  ...own,
  of: 2000,
  cursor: '1200',
  nearTop: false,
  level: 3.4,
  matchesPlayed: 2,
  history: [1100, 1138],
};

const openRanking = () =>
  renderScreen(<RankingScreen />, {
    api: {
      'ratings.place': (which) => ({ place: { ...place, ...which } }),
      'ratings.ranking': ({ cursor, search }) => ({
        items: search ? [] : [cursor === place.cursor ? own : leader],
        next: null,
      }),
    },
  });

test('a member far down a long ranking reaches their own row in one tap', async () => {
  await openRanking();
  expect(await screen.findByLabelText('1, Lotte Jansen, Legend, 1,512')).toBeOnTheScreen();
  expect(screen.getByText('162 to Ace')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByLabelText('Show my place')));
  expect(await screen.findByLabelText('1204, Tom Visser, Regular, 1,138, You')).toBeOnTheScreen();
});

test('padel has no singles ranking, and a search without a match says so', async () => {
  await openRanking();
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Padel' })));
  expect(screen.queryByRole('radio', { name: 'Singles' })).toBeNull();
  await act(async () => fireEvent.press(screen.getByLabelText('Search by name')));
  await act(async () => fireEvent.changeText(screen.getByPlaceholderText('Search by name'), 'Zed'));
  expect(await screen.findByText(/Nobody in this ranking matches “Zed”/)).toBeOnTheScreen();
});
