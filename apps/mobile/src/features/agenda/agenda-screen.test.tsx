import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { aChallenge } from '../challenges/testing';
import { aGame } from '../games/testing';
import { aMatch, january, person } from '../matches/testing';
import { AgendaScreen } from './agenda-screen';

const duoInvites = [
  {
    id: 'invite',
    sport: 'padel',
    incoming: true,
    other: person('Bram'),
    expiresAt: january(20, '12:00'),
    actions: ['accept', 'decline'],
  },
];

const agendaWith = (parts, api = {}, options = {}) =>
  renderScreen(<AgendaScreen />, {
    api: {
      'agenda.get': () => ({
        challenges: [],
        matches: [],
        calledOff: [],
        duoInvites: [],
        games: [],
        ...parts,
      }),
      'results.open': () => ({ items: [] }),
      'chat.unread': () => ({ items: [] }),
      'notifications.unread': () => ({ items: [], endedPlans: [] }),
      ...api,
    },
    ...options,
  });

test('one tap accepts a moment, and one that has started is not offered', async () => {
  const accept = jest.fn(() => ({ matchId: 'match' }));
  await agendaWith({ challenges: [aChallenge()] }, { 'challenges.accept': accept });
  await tap(/Accept Thu 7 Jan/);
  expect(screen.queryByText(/Wed 6 Jan/)).toBeNull();
  await waitFor(() => expect(router.push).toHaveBeenCalledWith('/match/match'));
  expect(accept).toHaveBeenCalledWith({ id: 'challenge', start: january(7, '19:00') });
});

test.each([
  ['Decline', true],
  ['Withdraw', false],
])('%s asks first', async (label, incoming) => {
  const close = jest.fn();
  await agendaWith(
    { challenges: [aChallenge({ incoming, actions: [label.toLowerCase()] })] },
    { [`challenges.${label.toLowerCase()}`]: close },
  );
  await tap(label);
  await screen.findByText(`${label} this challenge?`);
  expect(close).not.toHaveBeenCalled();
  await tap(label);
  await waitFor(() => expect(close).toHaveBeenCalledWith({ id: 'challenge' }));
});

test('whoever just misses the last seat is offered the waiting list', async () => {
  const join = ({ orWait }) => (orWait ? { state: 'waiting', matchId: null } : refuse('game_full'));
  await agendaWith({ games: [aGame({ freeSeats: 0, mine: 'invited' })] }, { 'games.join': join });
  await tap('Join');
  await tap('Join the waiting list');
  expect(await screen.findByText('You are on the waiting list')).toBeTruthy();
});

test('a duo invite is accepted in one tap', async () => {
  const accept = jest.fn();
  await agendaWith({ duoInvites }, { 'duos.accept': accept });
  await tap('Form the duo');
  expect(await screen.findByText('You and Bram are a duo')).toBeTruthy();
  expect(accept).toHaveBeenCalledWith({ id: 'invite' });
});

test('a suggested move and a duo invite need an answer, in Dutch too', async () => {
  const matches = [
    aMatch({
      proposal: { start: january(9, '11:00'), ours: false },
      actions: ['dropMove', 'agreeMove'],
    }),
  ];
  const answer = jest.fn();
  await agendaWith({ matches, duoInvites }, { 'matches.answerMove': answer }, { language: 'nl' });
  expect(await screen.findByText('Bram wil je partner worden')).toBeTruthy();
  await tap('Verzetten');
  await waitFor(() =>
    expect(answer).toHaveBeenCalledWith({ id: 'match', start: january(9, '11:00'), agree: true }),
  );
});

test('a match that the other side calls not played still takes a score', async () => {
  await agendaWith({
    calledOff: [aMatch({ status: 'not_played', start: january(5, '19:00'), actions: ['report'] })],
  });
  await screen.findByText('Called off');
  await tap('Played after all? Report the result');
  expect(router.push).toHaveBeenCalledWith('/match/match/report');
});

test('the end of a plan that was soon stands on top until it is seen, and a later one does not', async () => {
  const off = (id, start) => ({
    id,
    start,
    title: `Match ${id} is off`,
    body: 'Called off.',
    path: `/match/${id}`,
    kind: 'matches',
    actorId: null,
    endsPlan: true,
    at: january(6, '11:00'),
    unread: true,
  });
  let endedPlans = [off('soon', january(7, '19:00')), off('later', january(20, '19:00'))];
  const items = () => endedPlans.map(({ id }) => ({ id, subjectId: id, needsAnswer: false }));
  await agendaWith(
    {},
    {
      'notifications.unread': () => ({ items: items(), endedPlans }),
      'notifications.markRead': ({ ids }) => {
        endedPlans = endedPlans.filter(({ id }) => !ids.includes(id));
      },
    },
  );
  await screen.findByText('Match soon is off');
  expect(screen.queryByText('Match later is off')).toBeNull();
  expect(screen.getByRole('button', { name: 'Inbox, 2' })).toBeTruthy();
  await tap('Got it');
  await screen.findByRole('button', { name: 'Inbox, 1' });
  expect(screen.queryByText('Match soon is off')).toBeNull();
});

test('a challenge that the Agenda shows counts as seen, and other news does not', async () => {
  const markRead = jest.fn();
  const items = [
    { id: 'asked', subjectId: 'challenge', needsAnswer: true },
    { id: 'news', subjectId: 'match', needsAnswer: false },
  ];
  await agendaWith(
    { challenges: [aChallenge()] },
    {
      'notifications.unread': () => ({ items, endedPlans: [] }),
      'notifications.markRead': markRead,
    },
  );
  await waitFor(() => expect(markRead.mock.calls).toEqual([[{ ids: ['asked'] }]]));
});
