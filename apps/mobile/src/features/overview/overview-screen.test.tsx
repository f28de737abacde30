import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render-screen';
import { OverviewScreen } from './overview-screen';

const weeks = [
  { monday: '2026-12-28', registered: 20, matches: 3 },
  { monday: '2027-01-04', registered: 30, matches: 5 },
];
const open = (hours) =>
  renderScreen(<OverviewScreen />, {
    api: {
      'overview.get': () => ({
        listed: 120,
        registered: 30,
        weeks,
        hours,
        players: 21,
        evenings: 1,
        groups: 2,
      }),
    },
  });

test('every chart is also there in words', async () => {
  await open([
    { weekday: 5, hour: 10, matches: 2 },
    { weekday: 1, hour: 19, matches: 6 },
  ]);

  expect(await screen.findByText('of 120 on the list (25%)')).toBeOnTheScreen();
  expect(screen.getByText('different members played')).toBeOnTheScreen();
  expect(screen.getByLabelText('Matches per week. 28 Dec: 3, 4 Jan: 5')).toBeOnTheScreen();
  expect(
    screen.getByText('Most matches start on Tue 19:00 (6) and Sat 10:00 (2).'),
  ).toBeOnTheScreen();
});

test('a club without matches is told what will come', async () => {
  await open([]);

  expect(await screen.findByText(/Once members arrange matches/)).toBeOnTheScreen();
});
