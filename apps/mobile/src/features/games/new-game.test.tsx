import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { january, person } from '../matches/testing';
import { NewGameScreen } from './new-game-screen';
import { OpenGames } from './open-games';
import { aGame } from './testing';

test('a changed game whose first try did arrive is not called saved, and can be sent anew', async () => {
  const create = jest
    .fn()
    .mockImplementationOnce(() => refuse('server_error'))
    .mockImplementationOnce(() => refuse('id_already_used'));
  await renderScreen(<NewGameScreen />, {
    params: { sport: 'tennis', format: 'singles' },
    api: {
      'games.list': () => ({ items: [], next: null, ownLevel: 2 }),
      'find.starts': () => ({ items: [{ start: january(7, '19:00'), freeCourts: 1 }] }),
      'members.levels': () => ({ items: [], listed: {}, gender: null }),
      'games.create': create,
    },
  });
  await screen.findByText('1 court free');
  await tap('Open this game');
  await tap('Open this game');
  await screen.findByText('Your first try did arrive');
  expect(router.replace).not.toHaveBeenCalled();
  await tap('View it');
  const [first, second] = create.mock.calls.map(([{ id }]) => id);
  expect(second).toBe(first);
  await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/game/${first}`));

  await tap('Open this game');
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  expect(create.mock.calls[2][0].id).not.toBe(first);
});

test('without parameters it starts from the own sport, and a full lineup with a guest is closed and unrated', async () => {
  const create = jest.fn();
  const items = ['19:00', '20:00'].map((time) => ({ start: january(7, time), freeCourts: 1 }));
  await renderScreen(<NewGameScreen />, {
    api: {
      'games.list': () => ({ items: [], next: null, ownLevel: 2 }),
      'members.levels': () => ({ items: [], listed: {}, gender: null }),
      'members.clubmates': () => ({ items: [person('Lotte'), person('Bram')], next: null }),
      'find.starts': () => ({ items }),
      'find.together': () => ({ items: items.slice(1) }),
      'games.create': create,
    },
  });
  await tap('Partner: empty seat');
  await tap(/Lotte/);
  await tap(/Bram/);
  await tap(/Add a guest/);
  await fireEvent.changeText(screen.getByLabelText("Guest's name"), 'Wim');
  await tap('Add a guest');
  await tap('Opponent: Bram');
  await tap('Swap with Lotte');
  await screen.findByText('Everybody is free');
  expect(screen.getByText(/with a guest does not count/)).toBeOnTheScreen();
  await tap('Send invitations');
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  expect(create.mock.calls[0][0]).toMatchObject({
    sport: 'tennis',
    start: items[1].start,
    openToClub: false,
    named: [
      { memberId: 'bram', side: 'a' },
      { memberId: 'lotte', side: 'b' },
      { guest: { name: 'Wim', level: 3 }, side: 'b' },
    ],
  });
});

test('open games go on past the first page', async () => {
  const page = (note, next) => ({ items: [aGame({ id: note, note })], next, ownLevel: 3 });
  const list = jest.fn(({ cursor }) => (cursor ? page('Second', null) : page('First', 'more')));
  await renderScreen(<OpenGames sport="padel" format="doubles" />, { api: { 'games.list': list } });
  await tap('Show more');
  await screen.findByText(/Second/);
  expect(screen.queryByText('Show more')).toBeNull();
});
