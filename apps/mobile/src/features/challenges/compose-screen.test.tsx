import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen, setOnline } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { january, me, person } from '../matches/testing';
import { ComposeScreen } from './compose-screen';

const params = { sport: 'tennis', format: 'singles', opponent: 'sanne' };
const evening = (day, times, freeCourts = 1) =>
  times.map((time) => ({ start: january(day, time), freeCourts }));
const choices = [60, 90].map((minutes) => ({
  minutes,
  windows: [7, 8, 9].map((day) =>
    evening(day, minutes === 60 ? ['19:00', '19:30'] : ['19:00'], day === 7 ? 0 : 1),
  ),
}));

async function compose(challenges = []) {
  const send = jest.fn();
  const api = {
    'find.moments': () => ({
      ownPlayers: [me],
      players: [person('Sanne')],
      levelDifference: 0,
      choices,
    }),
    'find.starts': ({ date }) => ({ items: evening(Number(date.slice(8)), ['19:00', '21:15']) }),
    'ratings.stakes': () => ({ win: 20, loss: -20, winChance: 0.5 }),
    'agenda.get': () => ({ challenges, matches: [], duoInvites: [], games: [] }),
    'challenges.send': send,
  };
  await renderScreen(<ComposeScreen />, { api, params });
  await screen.findByText('We picked the best moments');
  return async () => {
    await tap('Send challenge');
    await waitFor(() => expect(send).toHaveBeenCalled());
    return send.mock.calls[0][0].moments;
  };
}

test('the moments with a court are picked already, and sending waits for a connection', async () => {
  const send = await compose();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send challenge' })).toBeDisabled();
  await setOnline(true);
  expect(await send()).toEqual(
    [8, 9].map((day) => ({ start: january(day, '19:00'), minutes: 90 })),
  );
});

test('what was picked by hand survives another duration, and any other time can be added', async () => {
  const send = await compose();
  await tap(/Fri 8 Jan/, 'checkbox');
  await tap('60 min', 'radio');
  await tap('Another time');
  await tap('Day: Thu 7 Jan');
  await tap('Mon 11 Jan', 'radio');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Add this moment' })).toBeEnabled(),
  );
  await tap('Add this moment');
  expect(await send()).toEqual(
    [9, 11].map((day) => ({ start: january(day, '19:00'), minutes: 60 })),
  );
});

test('an open challenge with the same opponent is offered in place of a second', async () => {
  await compose([{ id: 'open', sport: 'tennis', opponentId: 'sanne' }]);
  expect(await screen.findByRole('button', { name: 'Open that challenge' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Send challenge' })).toBeNull();
});
