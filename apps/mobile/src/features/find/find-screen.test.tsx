import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { january, me, person } from '../matches/testing';
import { FindScreen } from './find-screen';

const window = {
  start: january(7, '19:30'),
  end: january(7, '21:00'),
  freeCourts: 1,
  freeFrom: null,
  freeUntil: null,
};
const sanne = {
  id: 'sanne',
  players: [person('Sanne')],
  rating: 1142,
  matchesPlayed: 0,
  levelDifference: 0.3,
  windows: [window],
  moreWindows: 2,
};
const found = (items, more = {}) => ({
  finds: 'opponents',
  items,
  next: null,
  total: items.length,
  reason: items.length > 0 ? null : { kind: 'no_overlap' },
  suggestion: null,
  ...more,
});
const padelOnly = { sports: [{ sport: 'padel', selfLevel: 4 }] };
const quiet = {
  'games.list': () => ({ items: [], ownLevel: 3 }),
  'duos.mine': () => ({ duos: [], invites: [] }),
  'find.search': () => found([]),
  'members.levels': () => ({ items: [], listed: {}, gender: null }),
  'find.fours': () => ({ items: [], reason: { kind: 'no_overlap' }, suggestion: null }),
};

test('a badge says from when a court is free, and unknown courts are named once', async () => {
  const windows = [
    { ...window, freeFrom: january(7, '20:00') },
    ...[8, 9].map((day) => ({ ...window, start: january(day, '19:30'), freeCourts: null })),
  ];
  await renderScreen(<FindScreen />, {
    api: { ...quiet, 'find.search': () => found([{ ...sanne, windows }]) },
  });
  expect(await screen.findByText('Court from 20:00')).toBeTruthy();
  expect(screen.getAllByText(/Court status unknown/)).toHaveLength(1);
});

test('a clubmate shows with their window and court, and leads to compose', async () => {
  await renderScreen(<FindScreen />, { api: { ...quiet, 'find.search': () => found([sanne]) } });
  for (const text of ['19:30–21:00', '1 court free', 'A little stronger'])
    expect(await screen.findByText(text)).toBeTruthy();
  expect(screen.queryByText(/1,142|Regular/)).toBeNull();
  await tap(/Sanne/);
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/challenge/new',
    params: {
      sport: 'tennis',
      format: 'singles',
      opponent: 'sanne',
      first: '2027-01-06',
      last: '2027-01-12',
    },
  });
});

test('the best three clubmates come before the other ways to a game', async () => {
  const names = ['Anna', 'Bram', 'Cas', 'Daan'];
  const items = names.map((name) => ({ ...sanne, id: name, players: [person(name)] }));
  const api = {
    ...quiet,
    'find.search': () => found(items),
    'games.list': () => ({ items: [], ownLevel: 3, hasOtherLevels: true }),
  };
  await renderScreen(<FindScreen />, { api });
  await screen.findByText('Games at other levels');
  const shown = screen.getAllByText(/^(Anna|Bram|Cas|Daan|Games at)/);
  expect(shown.map(({ props }) => props.children.split(' ')[0])).toEqual([
    'Anna',
    'Bram',
    'Cas',
    'Games',
    'Daan',
  ]);
});

test('on a Wednesday, the weekend or any dates are searched, and an empty answer leads further', async () => {
  const search = jest.fn(() => found([]));
  const searched = (skipDays, days) =>
    waitFor(() =>
      expect(search).toHaveBeenLastCalledWith({
        sport: 'tennis',
        format: 'singles',
        skipDays,
        days,
      }),
    );
  await renderScreen(<FindScreen />, { api: { ...quiet, 'find.search': search } });
  await tap('Period: 7 days');
  await tap('This weekend', 'radio');
  await searched(3, 5);

  await tap('Period: This weekend');
  await tap('First day: Sat 9 Jan');
  await tap('Tue 12 Jan', 'radio');
  await tap('Done');
  await searched(6, 7);
  expect(screen.getByRole('button', { name: 'Period: Tue 12 Jan' })).toBeOnTheScreen();

  await tap('Search the next 14 days');
  await searched(0, 14);
});

test('an empty Find adds the block that it suggests in one tap', async () => {
  const block = { weekday: 3, from: '19:00', to: '21:00' };
  const change = jest.fn();
  const api = {
    ...quiet,
    'find.search': () => found([], { suggestion: { ...block, games: 4 } }),
    'availability.changeWeek': change,
  };
  await renderScreen(<FindScreen />, { api });
  expect(await screen.findByText('No overlaps. Widen your availability.')).toBeTruthy();
  await tap('Add to my times');
  await waitFor(() =>
    expect(change.mock.calls).toMatchObject([[{ sport: 'tennis', added: [block] }]]),
  );
});

test('a member without a duo is shown partners to invite', async () => {
  const invite = jest.fn(() => ({ formed: false }));
  const api = {
    ...quiet,
    'find.search': () => found([sanne], { finds: 'partners' }),
    'duos.invite': invite,
  };
  await renderScreen(<FindScreen />, { api, me: padelOnly });
  await tap('Invite Sanne');
  expect(await screen.findByText('Duo invite sent to Sanne')).toBeTruthy();
  expect(invite.mock.calls).toMatchObject([[{ sport: 'padel', memberId: 'sanne' }]]);
});

test('padel has no singles, and one tap invites the three of a proposed game', async () => {
  const teams = [
    [me, person('Lotte')],
    [person('Bram'), person('Noor')],
  ];
  const four = {
    start: window.start,
    minutes: 90,
    freeCourts: 2,
    teams,
    lowestLevel: 3.9,
    highestLevel: 4.2,
    teamDifference: 0,
  };
  const create = jest.fn();
  const api = {
    ...quiet,
    'find.fours': () => ({ items: [four], reason: null, suggestion: null }),
    'games.create': create,
  };
  await renderScreen(<FindScreen />, { api, me: padelOnly });
  await tap('Invite these three');
  expect(screen.queryByRole('radio', { name: 'Singles' })).toBeNull();
  await waitFor(() => expect(router.push).toHaveBeenCalled());
  expect(create.mock.calls).toMatchObject([
    [
      {
        start: window.start,
        inviteeIds: ['lotte', 'bram', 'noor'],
        lowestLevel: 3,
        highestLevel: 5,
      },
    ],
  ]);
});

test.each([
  [{ kind: 'away', until: '2027-01-24' }, 'You are away until Sun 24 Jan', true],
  [{ kind: 'others_have_no_times' }, 'Nobody else has set their times yet', false],
  [{ kind: 'too_late' }, 'It is too late to arrange a match for today', false],
])('an empty Find gives its reason: %j', async (reason, words, ownTimesHelp) => {
  await renderScreen(<FindScreen />, {
    api: { ...quiet, 'find.search': () => found([], { reason }) },
  });
  expect(await screen.findByText(words)).toBeTruthy();
  expect(screen.queryAllByText('Change my times')).toHaveLength(ownTimesHelp ? 1 : 0);
});
