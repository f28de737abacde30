import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadShown } from '@/client/reload';
import { refuse, renderScreen, setOnline, tom } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { EveningScreen } from './evening-screen';
import { EditEveningScreen } from './plan-screens';

const present = (id, name) => ({
  person: { id, name, photoId: null },
  state: 'present',
  partnerId: null,
  asksForId: null,
});

const anEvening = (changes = {}) => ({
  ...{ id: 'evening', seriesId: 'series', name: 'Americano', sport: 'padel', style: 'americano' },
  ...{ start: '2027-01-06T11:30:00+01:00', minutes: 120, status: 'open', seriesState: 'running' },
  ...{ category: null, lowestLevel: 1, highestLevel: 5, places: 8, signedUp: 4, waiting: 0 },
  ...{ pointsTotal: 24, roundMinutes: 20, courts: 1, courtIds: [], courtNames: [] },
  ...{ threadId: null, link: '', screenPath: null, plan: null, otherDates: [], standings: [] },
  ...{ round: 1, mine: 'present', barred: null, actions: ['leave'] },
  players: [
    present(tom.id, tom.name),
    present('lotte', 'Lotte Jansen'),
    present('bakker', 'Jan Bakker'),
    present('visser', 'Jan Visser'),
  ],
  rounds: [
    {
      ...{ id: 'round', number: 1, endsAt: '2027-01-06T12:12:00+01:00', sittingOut: [] },
      pairings: [
        {
          ...{ id: 'court', court: 'Padel 2', position: 1, score: null, mayScore: true },
          ...{ a: ['bakker', 'visser'], b: [tom.id, 'lotte'] },
        },
      ],
    },
  ],
  ...changes,
});

const open = (evening, api = {}) =>
  renderScreen(<EveningScreen />, {
    params: { id: evening.id },
    api: { 'evenings.get': () => evening, ...api },
  });

async function enterOffline(score) {
  await open(anEvening(), { 'rounds.score': score });
  await screen.findByText('With Lotte against Jan B. and Jan V.');
  await setOnline(false);
  await tap('Enter the score');
  fireEvent.changeText(screen.getByLabelText('Tom and Lotte'), '15');
  await tap('Save 15–9');
  await screen.findByRole('button', { name: 'Change 15–9' });
  expect(score).not.toHaveBeenCalled();
  await setOnline(true);
}

test('a player sees their court and the time left, and no tool of the organiser', async () => {
  await open(anEvening());
  expect(await screen.findByTestId('own-court')).toHaveTextContent(/Round 112 min leftPadel 2/);
  expect(screen.queryByRole('button', { name: /Draw|Swap|Finish/ })).toBeNull();
});

test('a score without signal is sent later, for the right side', async () => {
  const score = jest.fn();
  await enterOffline(score);
  await waitFor(() => expect(score).toHaveBeenCalledTimes(1));
  expect(score.mock.calls[0][0]).toMatchObject({ pairingId: 'court', score: { a: 9, b: 15 } });
});

test('a score that is refused later stays on the screen, with the reason', async () => {
  await enterOffline(jest.fn(() => refuse('score_differs')));
  expect(
    await screen.findByText(/9–15.*Somebody else has entered another score/),
  ).toBeOnTheScreen();
});

test('somebody who cannot sign up reads why, and gets no button', async () => {
  const coming = { status: 'coming', round: 0, rounds: [], players: [], actions: [] };
  await open(anEvening({ ...coming, mine: null, barred: 'level' }));
  expect(await screen.findByText(/Your level is outside its range/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign up' })).toBeNull();
});

test('saving a plan keeps what another organiser changed while the form was open', async () => {
  const change = jest.fn();
  let plan = {
    ...{ name: 'Toss', firstDate: '2027-01-13', lastDate: null, everyWeeks: 1, time: '19:30' },
    ...{ minutes: 150, courtIds: [], courts: 3, places: 16, style: 'toss', pointsTotal: null },
    ...{ roundMinutes: 30, singles: true, category: null, lowestLevel: 1, highestLevel: 5 },
  };
  await renderScreen(<EditEveningScreen />, {
    params: { id: 'evening' },
    api: {
      'evenings.get': () => anEvening({ plan }),
      'courts.list': () => ({ items: [] }),
      'evenings.changePlan': change,
    },
  });
  fireEvent.changeText(await screen.findByDisplayValue('Toss'), 'Friday toss');
  plan = { ...plan, places: 24 };
  await act(reloadShown);
  await tap('Save');
  await waitFor(() =>
    expect(change).toHaveBeenCalledWith({ ...plan, name: 'Friday toss', id: 'series' }),
  );
});
