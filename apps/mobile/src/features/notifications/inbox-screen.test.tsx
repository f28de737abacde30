import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { InboxScreen } from './inbox-screen';

const notice = (id) => ({
  id,
  title: `Title ${id}`,
  body: `Body ${id}`,
  path: `/match/${id}`,
  kind: 'matches',
  actorId: null,
  endsPlan: false,
  start: null,
  at: '2027-01-06T11:00:00+01:00',
});

test('opening the inbox reads it, and what was new keeps its mark', async () => {
  let unread = ['fresh'];
  await renderScreen(<InboxScreen />, {
    api: {
      'notifications.inbox': () => ({
        items: ['fresh', 'old'].map((id) => ({ ...notice(id), unread: unread.includes(id) })),
        next: null,
      }),
      'notifications.unread': () => ({
        items: unread.map((id) => ({ id, subjectId: null, needsAnswer: false })),
        endedPlans: [],
      }),
      'notifications.markRead': ({ ids }) => {
        unread = unread.filter((id) => !ids.includes(id));
      },
    },
  });
  await waitFor(() => expect(unread).toEqual([]));
  expect(await screen.findAllByText('New')).toHaveLength(1);
  await tap(/Body old/);
  expect(router.navigate).toHaveBeenCalledWith('/match/old');
});
