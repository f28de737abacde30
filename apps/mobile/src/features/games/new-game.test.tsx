import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { january } from '../matches/testing';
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

test('open games go on past the first page', async () => {
  const page = (note, next) => ({ items: [aGame({ id: note, note })], next, ownLevel: 3 });
  const list = jest.fn(({ cursor }) => (cursor ? page('Second', null) : page('First', 'more')));
  await renderScreen(<OpenGames sport="padel" format="doubles" />, { api: { 'games.list': list } });
  await tap('Show more');
  await screen.findByText(/Second/);
  expect(screen.queryByText('Show more')).toBeNull();
});
