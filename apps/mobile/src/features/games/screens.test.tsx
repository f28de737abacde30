import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { january, me, person } from '../matches/testing';
import { GameScreen } from './game-screen';
import { NewGameScreen } from './new-game-screen';
import { aGame } from './testing';

const openGame = (game, api = {}) =>
  renderScreen(<GameScreen />, {
    params: { id: game.id },
    api: { 'games.get': () => game, ...api },
  });

test('a new game is filled in: tomorrow evening, with a court, around the own level', async () => {
  const create = jest.fn();
  const items = [
    { start: january(7, '19:00'), freeCourts: 0 },
    { start: january(7, '20:30'), freeCourts: 1 },
  ];
  await renderScreen(<NewGameScreen />, {
    params: { sport: 'padel', format: 'doubles' },
    api: {
      'games.list': () => ({ items: [], next: null, ownLevel: 2 }),
      'members.levels': () => ({ items: [], listed: {}, gender: null }),
      'members.clubmates': () => ({ items: [person('Lotte'), person('Bram')], next: null }),
      'find.starts': () => ({ items }),
      'games.create': create,
    },
  });
  await tap('Partner: empty seat');
  await screen.findByText('Lotte');
  await tap(/Bram/);
  await tap('Done');
  await screen.findByText('1 court free');
  await tap('Send invitations');
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  expect(create.mock.calls).toMatchObject([
    [
      {
        start: items[1].start,
        minutes: 90,
        lowestLevel: 1.5,
        highestLevel: 2.5,
        openToClub: true,
        named: [{ memberId: 'bram', side: 'a' }],
      },
    ],
  ]);
});

test('whoever takes the last seat lands on the match', async () => {
  await openGame(aGame({ freeSeats: 1 }), {
    'games.join': () => ({ state: 'in', matchId: 'match' }),
  });
  await tap('Join');
  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/match/match'));
});

test('a member outside the level range is told so, and can ask to join', async () => {
  const ask = jest.fn();
  await openGame(aGame({ fits: false, misfit: 'level_outside_range', actions: ['ask'] }), {
    'games.ask': ask,
  });
  expect(await screen.findByText(/Your level is outside the range/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Join/ })).toBeNull();
  await tap('Ask to join');
  await waitFor(() => expect(ask).toHaveBeenCalledWith({ id: 'game' }));
});

test('a member who does not play the sport is told that, and nothing about their level', async () => {
  await openGame(aGame({ fits: false, misfit: 'sport_not_played', actions: [] }));
  expect(await screen.findByText('Add this sport to your profile first')).toBeOnTheScreen();
  expect(screen.queryByText(/outside the range/)).toBeNull();
});

test('the waiting list shows one’s place', async () => {
  await openGame(aGame({ mine: 'waiting', waiting: 3, waitingPlace: 2, actions: ['leave'] }));
  expect(await screen.findByText('You are number 2 on the waiting list')).toBeOnTheScreen();
});

test('the host shares nothing but the link, and is asked before calling the game off', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const cancel = jest.fn();
  const game = aGame({ host: me, players: [me], mine: 'in', actions: ['leave', 'cancel'] });
  await openGame(game, { 'games.cancel': cancel });
  await tap(/Share the link/);
  expect(share).toHaveBeenCalledWith({ message: game.link });
  await tap('Call off this game');
  expect(cancel).not.toHaveBeenCalled();
  await tap('Call off this game');
  await waitFor(() => expect(cancel).toHaveBeenCalledWith({ id: 'game' }));
});

test('a member who plays elsewhere then is told so, and offered no seat', async () => {
  await openGame(aGame({ busy: true, actions: [] }));
  expect(await screen.findByText('You are already playing elsewhere then')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Join/ })).toBeNull();
});

test('somebody who asked to join takes a seat themselves once the range includes them', async () => {
  await openGame(aGame({ mine: 'asking', actions: ['join', 'leave'] }));
  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});
