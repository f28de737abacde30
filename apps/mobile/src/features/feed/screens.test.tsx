import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen, tom } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { lotte, lottesReport, played } from '../results/testing';
import { FeedScreen } from './feed-screen';
import { MemberScreen } from './member-screen';

const feed = {
  items: [
    {
      match: played,
      score: lottesReport.score,
      tierChanges: [{ ranking: 'singles', playerIds: [lotte.id], tier: 'ace', direction: 'up' }],
      kudos: { count: 2, given: false },
    },
  ],
  next: null,
};

test('kudos that the server refuses are taken back on screen', async () => {
  await renderScreen(<FeedScreen />, {
    me: { id: played.id },
    api: { 'feed.list': () => feed, 'feed.setKudos': () => refuse('not_found') },
  });
  expect(await screen.findByText('Lotte reached Ace')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('checkbox')));
  expect(screen.getByRole('checkbox', { name: 'Give kudos, 2 kudos' })).not.toBeChecked();
});

test("a clubmate's page has the head to head and a way to play, and no kudos for one's own match", async () => {
  const standing = {
    sport: 'tennis',
    ranking: 'singles',
    rating: 1020,
    level: 3.24,
    matchesPlayed: 1,
  };
  await renderScreen(<MemberScreen />, {
    params: { id: lotte.id },
    api: {
      'feed.list': () => feed,
      'feed.headToHead': () => ({ items: [{ sport: 'tennis', won: 0, lost: 1 }] }),
      'members.clubmate': () => ({
        member: lotte,
        favourite: false,
        canMessage: true,
        canName: true,
        sports: [{ sport: 'tennis', canFormDuo: false, rivalDuo: null }],
      }),
      'ratings.standings': ({ id }) => {
        const member = id === tom.id ? tom : lotte;
        return {
          member,
          standings: [{ ...standing, holderId: id, players: [member], history: [1000, 1020] }],
        };
      },
    },
  });
  expect(await screen.findByText('Tennis: you trail 0–1')).toBeOnTheScreen();
  expect(screen.getByText('Level 3.2 · 1 match')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /kudos/ })).toBeNull();
  await tap('Play');
  await tap('Challenge to singles');
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/challenge/new',
    params: { sport: 'tennis', format: 'singles', opponent: lotte.id },
  });
});
