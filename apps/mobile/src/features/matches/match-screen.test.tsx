import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { MatchScreen } from './match-screen';
import { aMatch, january, me, person } from './testing';

const open = (match, api = {}) =>
  renderScreen(<MatchScreen />, {
    params: { id: match.id },
    api: { 'matches.get': () => match, 'courts.list': () => ({ items: [] }), ...api },
  });

test.each([
  ['14:30', 'Cancel match', 'matches.cancel', 'Call this match off?'],
  ['13:30', "Can't make it", 'matches.callOff', 'Call this match off?'],
  ['10:00', 'Not played', 'matches.callOff', 'Was this match not played?'],
])('at noon, a match at %s offers "%s"', async (time, label, route, question) => {
  const callOff = jest.fn();
  await open(aMatch({ start: january(6, time) }), { [route]: callOff });
  await tap(label);
  await screen.findByText(question);
  await tap(label);
  await waitFor(() => expect(callOff).toHaveBeenCalledWith({ id: 'match' }));
});

test('four individuals see who dropped out, and can choose a partner', async () => {
  const sides = { a: [me, person('Lotte')], b: [person('Bram'), person('Noor')] };
  const choose = jest.fn();
  await open(aMatch({ format: 'doubles', sides, looseTeams: true, droppedOut: ['bram'] }), {
    'matches.choosePartner': choose,
  });
  expect(await screen.findByText('Looking for a substitute for Bram')).toBeTruthy();
  await tap('Your partner: Lotte');
  await tap('Noor', 'radio');
  await waitFor(() => expect(choose).toHaveBeenCalledWith({ id: 'match', partnerId: 'noor' }));
});
