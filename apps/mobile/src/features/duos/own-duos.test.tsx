import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { person } from '../matches/testing';
import { OwnDuos } from './own-duos';

test('a duo is dissolved only after saying what that calls off', async () => {
  let duos = [{ id: 'duo', sport: 'padel', partner: person('Lotte') }];
  await renderScreen(<OwnDuos />, {
    api: {
      'duos.mine': () => ({ duos, invites: [] }),
      'duos.dissolve': ({ id }) => void (duos = duos.filter((duo) => duo.id !== id)),
    },
  });
  await tap('Dissolve');
  expect(screen.getByText(/coming matches are called off/)).toBeOnTheScreen();
  expect(duos).toHaveLength(1);
  await tap('Dissolve');
  await waitFor(() => expect(screen.queryByText('Lotte')).toBeNull());
});
