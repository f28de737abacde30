import { screen, waitFor } from '@testing-library/react-native';
import { refuse, renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { MatchScreen } from './match-screen';
import { aMatch, january, me, person } from './testing';

const open = (match, api = {}) =>
  renderScreen(<MatchScreen />, {
    params: { id: match.id },
    api: { 'matches.get': () => match, 'courts.list': () => ({ items: [] }), ...api },
  });

test.each([
  ['14:30', 'Cancel match', 'cancel', 'Call this match off?'],
  ['13:30', "Can't make it", 'callOff', 'Call this match off?'],
  ['10:00', 'Not played', 'callOff', 'Was this match not played?'],
])('at noon, a match at %s offers "%s"', async (time, label, action, question) => {
  const callOff = jest.fn();
  const match = aMatch({ start: january(6, time), actions: [action] });
  await open(match, { [`matches.${action}`]: callOff });
  expect(screen.queryByText('Suggest another time')).toBeNull();
  await tap(label);
  await screen.findByText(question);
  await tap(label);
  await waitFor(() => expect(callOff).toHaveBeenCalledWith({ id: 'match' }));
});

test('four individuals see who dropped out, and can choose a partner', async () => {
  const sides = { a: [me, person('Lotte')], b: [person('Bram'), person('Noor')] };
  const choose = jest.fn();
  await open(
    aMatch({ format: 'doubles', sides, actions: ['choosePartner'], droppedOut: ['bram'] }),
    {
      'matches.choosePartner': choose,
    },
  );
  expect(await screen.findByText('Looking for a substitute for Bram')).toBeTruthy();
  await tap('Your partner: Lotte');
  await tap('Noor', 'radio');
  await waitFor(() => expect(choose).toHaveBeenCalledWith({ id: 'match', partnerId: 'noor' }));
});

test('a reply from before the start offers the result once the match has begun', async () => {
  const start = january(6, '10:00');
  await open(aMatch({ start, laterActions: [{ from: start, actions: ['report', 'callOff'] }] }));
  expect(await screen.findByText('Report result')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel match')).toBeNull();
});

test('a drop-out whose seat is taken at once says so', async () => {
  const dropOut = jest.fn();
  const match = aMatch({ format: 'doubles', actions: ['cancel', 'dropOut'] });
  await open(match, {
    'matches.get': () => (dropOut.mock.calls.length > 0 ? refuse('not_found') : match),
    'games.dropOut': dropOut,
  });
  await tap("I can't make it, find a substitute");
  await screen.findByText('Give up your seat?');
  await tap("I can't make it, find a substitute");
  expect(await screen.findByText('Substitute found')).toBeOnTheScreen();
});

test('a match that was called off offers a new time, and a result only in passing', async () => {
  const repeat = jest.fn(() => ({ made: 'challenge' }));
  repeat.mockImplementationOnce(() => refuse('id_already_used'));
  const start = january(7, '19:00');
  const actions = ['report', 'offerNewTime'];
  await open(aMatch({ start: january(6, '10:00'), status: 'not_played', actions }), {
    'find.starts': () => ({ items: [{ start, freeCourts: 1 }] }),
    'games.repeat': repeat,
  });
  expect(await screen.findByText('Played after all? Report the result')).toBeOnTheScreen();
  await tap('Offer a new time');
  await screen.findByText('1 court free');
  await tap('Suggest this time');
  await waitFor(() =>
    expect(repeat).toHaveBeenCalledWith(expect.objectContaining({ matchId: 'match', start })),
  );

  // An earlier try with another time did arrive, so this one needs a new id.
  await tap('Suggest this time');
  await waitFor(() => expect(repeat).toHaveBeenCalledTimes(2));
  const [[first], [second]] = repeat.mock.calls;
  expect(second.id).not.toBe(first.id);
});
