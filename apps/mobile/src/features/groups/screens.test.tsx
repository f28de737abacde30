import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen, tom } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { aMatch } from '../matches/testing';
import { GroupScreen } from './group-screen';
import { NewGroupScreen } from './new-group-screen';

const me = { id: tom.id, name: tom.name };
const turns = {
  played: 2,
  sitOuts: 1,
  headStart: 0,
  state: 'joined',
  role: 'regular',
  organiser: false,
};

const aDate = (id, day, changes = {}) => ({
  id,
  start: `2027-01-${day}T19:30:00+01:00`,
  minutes: 90,
  deadline: `2027-01-${day - 2}T19:30:00+01:00`,
  status: 'open',
  places: 4,
  answers: [{ ...me, answer: 'in' }],
  mine: 'in',
  courts: [],
  actions: ['out'],
  ...changes,
});

const group = {
  id: 'group',
  name: 'Tuesday padel',
  sport: 'padel',
  format: 'doubles',
  weekday: 1,
  time: '19:30',
  minutes: 90,
  everyWeeks: 1,
  state: 'running',
  mine: { state: 'joined', role: 'regular', inByDefault: true },
  actions: ['leave'],
  members: [{ ...me, ...turns }],
  dates: [
    aDate('first', 12, {
      status: 'placed',
      mine: 'playing',
      answers: [{ ...me, answer: 'playing' }],
    }),
    aDate('second', 19),
  ],
  threadId: null,
  link: null,
};

const openGroup = (answer, options = {}) =>
  renderScreen(<GroupScreen />, {
    params: { id: group.id },
    api: {
      'groups.get': () => group,
      'groups.results': () => ({ items: [], next: null }),
      'groups.answer': answer,
    },
    ...options,
  });

test('one tap in the table answers, but giving up a place asks first', async () => {
  const answer = jest.fn();
  await openGroup(answer);
  await tap('Tom Visser, Tue 19 Jan: In');
  await waitFor(() => expect(answer.mock.calls).toEqual([[{ id: 'second', answer: 'out' }]]));
  await tap('Tom Visser, Tue 12 Jan: Plays');
  await screen.findByText('Give up your place?');
  expect(answer).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Change the group')).toBeNull();
});

test('a group made from a match starts with its players and slot, and shows a refusal beside its field', async () => {
  const match = aMatch({ start: '2027-01-05T20:00:00+01:00' });
  const create = jest.fn().mockImplementationOnce(() => refuse('start_out_of_reach'));
  await renderScreen(<NewGroupScreen />, {
    params: { match: match.id },
    api: {
      'matches.get': () => match,
      'courts.list': () => ({ items: [] }),
      'groups.create': create,
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Tuesdays');
  await tap('Start the group');
  await screen.findByText('Choose a start that is still to come, within a year');
  await tap('Start the group');
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  const regularIds = [...match.sides.a, ...match.sides.b]
    .map(({ id }) => id)
    .filter((id) => id !== tom.id);
  expect(create.mock.lastCall).toMatchObject([
    { firstDate: '2027-01-12', time: '20:00', sport: match.sport, regularIds },
  ]);
});
