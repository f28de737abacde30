import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, renderScreen, setOnline, tom } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { EntryScreen } from '../members/entry-screen';
import { ClubmatePost } from '../partners/post-card';
import { needsConsent } from './awaiting-consent';
import { BlockedScreen } from './blocked-screen';
import { HouseRulesScreen } from './house-rules-screen';
import { PrivacyScreen } from './privacy-screen';
import { ConductReportsScreen } from './conduct-reports-screen';
import { SafetyButton } from './safety-menu';
import { SafetySection } from './safety-section';

const daan = { id: 'daan', name: 'Daan', photoId: null };

test('a post is reported with a reason, and a retry is the same report', async () => {
  const post = { id: 'post', author: daan, weekdays: [0], level: 3, body: 'Rackets for sale' };
  const report = jest.fn().mockImplementationOnce(() => refuse('server_error'));
  await renderScreen(<ClubmatePost post={post} sport="padel" />, {
    api: { 'safety.report': report },
  });
  await tap('Report or block');
  await tap('Report this post');
  await tap('Send report');
  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();

  await tap('Spam', 'radio');
  await tap('Send report');
  await screen.findByText(/Something went wrong/);
  await tap('Send report');
  expect(await screen.findByText('Your report has gone to the admins')).toBeOnTheScreen();
  const [[first], [second]] = report.mock.calls;
  expect(first).toMatchObject({
    kind: 'post',
    subjectId: 'post',
    memberId: 'daan',
    reason: 'spam',
  });
  expect(second).toEqual(first);
});

test('blocking asks first, and needs a connection', async () => {
  const [block, onBlocked] = [jest.fn(), jest.fn()];
  await renderScreen(<SafetyButton people={[daan]} onBlocked={onBlocked} />, {
    api: { 'safety.block': block },
    offline: true,
  });
  await tap('Report or block');
  expect(screen.getByRole('button', { name: 'Block' })).toBeDisabled();
  await setOnline(true);
  await tap('Block');
  expect(block).not.toHaveBeenCalled();
  await tap('Block');
  expect(await screen.findByText('Daan is blocked')).toBeOnTheScreen();
  expect(block).toHaveBeenCalledWith({ id: 'daan' });
  expect(onBlocked).toHaveBeenCalledTimes(1);
});

test('a lifted block leaves the list', async () => {
  let items = [daan];
  await renderScreen(<BlockedScreen />, {
    api: { 'safety.blocks': () => ({ items }), 'safety.unblock': () => void (items = []) },
  });
  await tap('Unblock: Daan');
  await tap('Unblock');
  expect(await screen.findByText('You have blocked nobody')).toBeOnTheScreen();
});

test('a member who could not be hidden is not shown as hidden', async () => {
  await renderScreen(<SafetySection />, {
    api: {
      'safety.standing': () => ({ hidden: false, consent: null }),
      'safety.hide': () => refuse('server_error'),
    },
  });
  await tap(/Hide me from Find/, 'switch');
  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('switch', { name: /Hide me from Find/ })).not.toBeChecked();
});

test('a junior without consent is told why, and how to reach the club', async () => {
  const Tab = needsConsent('feed', () => null);
  await renderScreen(<Tab />, {
    me: { club: { ...tom.club, contactEmail: 'jeugd@example.org' } },
    api: { 'safety.standing': () => ({ hidden: false, consent: 'nobody' }) },
  });
  expect(await screen.findByText(/You are under 16/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /jeugd@example.org/ })).toBeOnTheScreen();
});

test('an admin closes a report with what they ticked', async () => {
  const entry = { federationNo: '12345678', fullName: 'Daan Bakker', suspended: false };
  const about = { kind: 'message', reason: 'offensive', note: '', quote: '<b>Loser</b>' };
  const report = { id: 'r', at: tom.club.now, reporter: tom, reported: daan, entry, ...about };
  const settle = jest.fn();
  await renderScreen(<ConductReportsScreen />, {
    api: { 'safety.reports': () => ({ items: [report], total: 1 }), 'safety.settleReport': settle },
  });
  expect(await screen.findByText('<b>Loser</b>')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /Daan Bakker/ }));
  expect(router.push).toHaveBeenCalledWith('/admin/members/12345678');
  await tap('Remove the message', 'checkbox');
  await tap('Apply and close');
  await tap('Apply and close');
  expect(settle).toHaveBeenCalledWith({ id: 'r', remove: true, suspend: false });
});

test("an admin records consent on a junior's entry, and lifts a suspension", async () => {
  const claim = { person: daan, at: tom.club.now, withCode: true, consent: 'nobody' };
  const federationNo = '12345678';
  const entry = {
    federationNo,
    fullName: 'Daan Bakker',
    active: true,
    suspended: true,
    ratings: {},
    lastDay: null,
    claim,
  };
  const [setConsent, setSuspended] = [jest.fn(), jest.fn()];
  await renderScreen(<EntryScreen />, {
    params: { federationNo },
    api: {
      'members.entry': () => entry,
      'safety.setConsent': setConsent,
      'safety.setSuspended': setSuspended,
    },
  });
  await tap('Other juniors', 'radio');
  await tap('Record this');
  expect(setConsent).toHaveBeenCalledWith({ id: 'daan', consent: 'juniors' });
  await tap('Lift suspension');
  await tap('Lift suspension');
  expect(setSuspended).toHaveBeenCalledWith({ federationNo, suspended: false });
});

test.each(['en', 'nl'] as const)(
  'the privacy page in %s names every period that the clean-up keeps to',
  async (language) => {
    // Periods that are equal today could otherwise stand in for each other.
    const periods = Object.keys(KEPT_DAYS).map((kind, index) =>
      jest.replaceProperty(KEPT_DAYS, kind, 900 + index),
    );
    await renderScreen(<PrivacyScreen />, { me: null, language });
    for (const days of Object.values(KEPT_DAYS))
      expect(screen.getAllByText(new RegExp(`\\b${days}\\b`))[0]).toBeOnTheScreen();
    periods.forEach((period) => period.restore());
  },
);

test('the house rules can be read before signing up', async () => {
  await renderScreen(<HouseRulesScreen />, { me: null });
  expect(screen.getByText(/Members under 16/)).toBeOnTheScreen();
});
