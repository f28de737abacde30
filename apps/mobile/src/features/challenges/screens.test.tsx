import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen, setOnline } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { january, me, person } from '../matches/testing';
import { ChallengeScreen } from './challenge-screen';
import { ComposeScreen } from './compose-screen';
import { aChallenge, offered } from './testing';

const params = { sport: 'tennis', format: 'singles', opponent: 'sanne' };
const evening = (day, times, freeCourts = 1) =>
  times.map((time) => ({ start: january(day, time), freeCourts }));
const choices = [60, 90].map((minutes) => ({
  minutes,
  windows: [7, 8, 9].map((day) =>
    evening(day, minutes === 60 ? ['19:00', '19:30'] : ['19:00'], day === 7 ? 0 : 1),
  ),
}));

async function compose(challenges = [], dates = {}, offers = choices) {
  const send = jest.fn();
  const api = {
    'find.moments': () => ({
      ownPlayers: [me],
      players: [person('Sanne')],
      levelDifference: 0,
      choices: offers,
    }),
    'find.starts': ({ date, minutes }) => ({
      items: evening(Number(date.slice(8)), minutes < 120 ? ['19:00', '21:15'] : ['18:00']),
    }),
    'ratings.stakes': () => ({ win: 20, loss: -20, winChance: 0.5 }),
    'agenda.get': () => ({ challenges, matches: [], duoInvites: [], games: [] }),
    'challenges.send': send,
  };
  await renderScreen(<ComposeScreen />, { api, params: { ...params, ...dates } });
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

test('a day whose court is free for just an hour makes the challenge an hour', async () => {
  const late = [...evening(7, ['19:00'], 0), ...evening(7, ['21:00'])];
  const send = await compose([], {}, [
    { minutes: 60, windows: [late, evening(8, ['19:00'])] },
    choices[1],
  ]);
  expect(await send()).toEqual([
    { start: january(7, '21:00'), minutes: 60 },
    { start: january(8, '19:00'), minutes: 60 },
  ]);
});

test('the first picks lie in the dates that were searched', async () => {
  const send = await compose([], { first: '2027-01-09', last: '2027-01-10' });
  expect(await send()).toEqual([{ start: january(9, '19:00'), minutes: 90 }]);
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

test('a longer duration shifts no picked moment, and one that no longer fits is not sent', async () => {
  const send = await compose();
  await tap(/Fri 8 Jan/, 'checkbox');
  await tap('120 min', 'radio');
  expect(await screen.findByText(/^19:00–21:00 is not possible/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send challenge' })).toBeDisabled();
  await tap('90 min', 'radio');
  expect(await send()).toEqual([{ start: january(9, '19:00'), minutes: 90 }]);
});

test('an open challenge with the same opponent is offered in place of a second', async () => {
  await compose([{ id: 'open', sport: 'tennis', opponentId: 'sanne' }]);
  expect(await screen.findByRole('button', { name: 'Open that challenge' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Send challenge' })).toBeNull();
});

const openChallenge = (challenge, api = {}) =>
  renderScreen(<ChallengeScreen />, {
    params: { id: challenge.id },
    api: { 'challenges.get': () => challenge, ...api },
  });

test('a moment that was taken meanwhile asks for another, and a pick opens the match', async () => {
  const theirMoments = [offered(7, '19:00'), offered(8, '19:00')];
  await openChallenge(aChallenge({ theirMoments, expiresAt: theirMoments[1].start }), {
    'challenges.accept': ({ start }) =>
      start === theirMoments[0].start ? refuse('player_busy') : { matchId: 'match' },
  });
  await tap('Accept Thu 7 Jan · 19:00–20:30, 1 court free');
  expect(await screen.findByText(/Pick another moment/)).toBeOnTheScreen();
  await tap(/Accept Fri 8 Jan/);
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/match/match'));
});

test('a challenge whose moments are all taken says so, and offers other times', async () => {
  await openChallenge(aChallenge({ theirMoments: [], actions: ['counter', 'decline'] }));
  expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
  await tap('Other times');
  expect(router.push.mock.lastCall[0].params).toMatchObject({ answering: 'challenge' });
});

test('offline, a pick is blocked with a note', async () => {
  await openChallenge(aChallenge());
  await setOnline(false);
  expect(screen.getByRole('button', { name: /Accept Thu 7 Jan/ })).toBeDisabled();
  expect(screen.getByText('Picking a moment needs a connection.')).toBeOnTheScreen();
});

test('a challenge whose last moment has passed reads as expired, and can be made again', async () => {
  await openChallenge(
    aChallenge({ theirMoments: [offered(6, '11:00')], expiresAt: january(6, '11:00') }),
  );
  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  await tap('Offer new moments');
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/challenge/new',
    params: { ...params, opponent: 'daan' },
  });
});
