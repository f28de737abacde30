import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { call } from '@/client/api';
import { recall, remember } from '@/client/cache';
import { Unreachable } from '@/client/failure';
import { live } from '@/client/live';
import { enqueue } from '@/client/outbox';
import { session } from '@/client/session';
import { switchMember } from '@/client/sign-in';
import { forgetSwitchBack } from '@/client/switch-back';
import { saveFile } from '@/platform/files';
import { refuse, renderScreen, tom } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { AccountScreen } from './account-screen';
import { ClubsScreen } from './clubs-screen';
import { OwnDeletionScreen, PublicDeletionScreen } from './deletion-screens';

jest.mock('@/platform/files', () => ({ saveFile: jest.fn(() => Promise.resolve()) }));

const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const signIn = (id, browser) => ({
  id,
  browser,
  isThis: id === 'here',
  since: tom.club.now,
  usedAt: tom.club.now,
});
const account = {
  'accounts.get': () => ({
    hasPassword: true,
    emailProved: false,
    email: 'tom@example.org',
    signIns: [signIn('here', null), signIn('laptop', 'Firefox, Windows')],
  }),
};

test('the password and the address change, with each refusal beside its field', async () => {
  const changePassword = jest.fn(({ password }) => password === 'old' || refuse('wrong_password'));
  await renderScreen(<AccountScreen />, {
    api: {
      ...account,
      'accounts.changePassword': changePassword,
      'accounts.changeEmail': () => refuse('email_in_use'),
    },
  });
  await tap('Change password');
  await type('Current password', 'a guess');
  await type('New password', 'a new password');
  await tap('Save');
  await screen.findByText('This is not your current password or code');
  await type('Current password', 'old');
  await tap('Save');
  await screen.findByText('Your password has been changed');
  expect(changePassword).toHaveBeenLastCalledWith({
    password: 'old',
    newPassword: 'a new password',
  });

  await tap(/Change e-mail address/);
  await type('New e-mail address', 'sanne@example.org');
  await type('Current password', 'a new password');
  await tap('Save');
  expect(await screen.findByText('Another account has this address')).toBeOnTheScreen();
  await tap('Close');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a member ends another sign-in, and gets their data as a file', async () => {
  const end = jest.fn();
  await renderScreen(<AccountScreen />, {
    api: { ...account, 'accounts.endSignIn': end, 'accounts.download': () => ({ json: '{}' }) },
  });
  await tap('Sign out: Firefox, Windows');
  await tap('Sign out');
  expect(end).toHaveBeenCalledWith({ id: 'laptop' });
  await tap(/Download my data/);
  await waitFor(() =>
    expect(saveFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'clubmatch-2027-01-06.json', text: '{}' }),
    ),
  );
});

test('the last admin is sent for a successor, and is signed out once deleted', async () => {
  const values = { club: tom.club.name };
  const remove = jest.fn().mockImplementationOnce(() => refuse('successor_needed', { values }));
  await renderScreen(<OwnDeletionScreen />, {
    api: { ...account, 'accounts.delete': remove, 'accounts.refresh': () => refuse('signed_out') },
  });
  await type('Password', 'a password');
  await tap('Delete my account');
  await tap('Delete my account');
  await tap('Choose a successor');
  expect(router.push).toHaveBeenCalledWith('/admin/members?filter=registered');
  await tap('Delete my account');
  await tap('Delete my account');
  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(session.get()).toEqual({ status: 'signedOut', reason: 'left' });
});

test('an account is deleted without signing in, but not without a yes', async () => {
  const remove = jest.fn();
  await renderScreen(<PublicDeletionScreen />, { me: null, api: { 'accounts.delete': remove } });
  await type('E-mail address', 'tom@example.org');
  await type('Password', 'a password');
  await tap('Delete my account');
  await tap('Cancel');
  expect(remove).not.toHaveBeenCalled();
  await tap('Delete my account');
  await tap('Delete my account');
  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

describe('a second club', () => {
  const member = (id, clubId, clubName) => ({
    ...{ id, clubId, clubName, name: 'Tom', federationNo: '12345678' },
    ...{ active: true, confirmed: true, waiting: 0 },
  });
  const atLob = (standing) => ({
    'accounts.clubs': () => ({
      federationNo: '12345678',
      clubs: [{ clubId: 'lob', clubName: 'De Lob', city: 'Ede', standing, byMail: true }],
      members: [
        member(tom.id, tom.club.id, tom.club.name),
        ...(standing === 'member' ? [member('tom at De Lob', 'lob', 'De Lob')] : []),
      ],
    }),
    'accounts.verifyMember': () => ({ status: 'needs_code', byMail: true }),
  });

  test('is joined with the claim code that it mails', async () => {
    const [mail, join] = [jest.fn(), jest.fn()];
    await renderScreen(<ClubsScreen />, {
      api: { ...atLob('needs_code'), 'accounts.mailClaimCode': mail, 'accounts.joinClub': join },
    });
    await tap('Join: De Lob');
    await screen.findByText(/We have e-mailed a claim code/);
    await type('Claim code', 'ABCD-EFGH');
    await tap('Join');
    await screen.findByText('You can now switch to De Lob');
    expect(join).toHaveBeenCalledWith({
      clubId: 'lob',
      code: 'ABCD-EFGH',
      invitation: '',
      language: 'en',
    });
  });

  test('starts with nothing that was saved of the first', async () => {
    let me = tom;
    await renderScreen(<ClubsScreen />, {
      api: {
        ...atLob('member'),
        'members.me': () => me,
        'accounts.switchClub': () => void (me = { ...tom, id: 'tom at De Lob' }),
      },
    });
    const key = [tom.id, 'safety.blocks', undefined, false] as const;
    remember(key, [{ items: [] }]);
    await tap('Switch: De Lob');
    await screen.findByText('You are now Tom at De Lob');
    expect(session.get().me.id).toBe('tom at De Lob');
    expect(recall(key)).toBeUndefined();
  });

  test('asks for the password if the other is an admin', async () => {
    jest.spyOn(live, 'start').mockImplementation(() => {});
    let me = tom;
    const switchClub = ({ password }) => {
      if (password !== 'right') return refuse(password ? 'wrong_password' : 'admin_needs_password');
      me = { ...tom, id: 'tom at De Lob' };
    };
    await renderScreen(<ClubsScreen />, {
      api: {
        ...account,
        ...atLob('member'),
        'members.me': () => me,
        'accounts.switchClub': switchClub,
      },
    });
    await tap('Switch: De Lob');
    await screen.findByText('This is an admin');
    await type('Password of the shared account', 'wrong');
    await tap('Continue');
    await screen.findByText('This is not your current password or code');
    await type('Password of the shared account', 'right');
    await tap('Continue');
    await screen.findByText('You are now Tom at De Lob');
  });

  test('writes nothing as a housemate when an admin cannot switch back', async () => {
    jest.spyOn(live, 'start').mockImplementation(() => {});
    const hide = jest.fn();
    const switchClub = ({ memberId }) =>
      memberId === tom.id ? refuse('admin_needs_password') : Promise.reject(new Unreachable());
    await renderScreen(<></>, { api: { 'accounts.switchClub': switchClub, 'safety.hide': hide } });
    await act(async () => {
      await expect(switchMember({ clubId: 'lob', memberId: 'child' })).rejects.toThrow();
      await expect(call('safety.hide', { hidden: true })).rejects.toThrow(Unreachable);
    });
    expect(hide).not.toHaveBeenCalled();
    expect(session.get()).toMatchObject({ status: 'signedOut' });
    await forgetSwitchBack();
  });

  test('waits for what the first has yet to be sent', async () => {
    await renderScreen(<ClubsScreen />, {
      api: { ...atLob('member'), 'chat.send': () => refuse('too_many_tries') },
    });
    await act(() => enqueue('chat.send', 'm', { threadId: 't', id: 'm', body: 'See you' }));
    expect(await screen.findByRole('button', { name: 'Switch: De Lob' })).toBeDisabled();
  });

  test('signs nobody out if a switch gets no answer, and switches back before the next write', async () => {
    jest.spyOn(live, 'start').mockImplementation(() => {});
    const sent = [];
    const switchClub = ({ memberId }) =>
      sent.push(memberId) === 1 ? Promise.reject(new Unreachable()) : undefined;
    await renderScreen(<ClubsScreen />, {
      api: {
        ...atLob('member'),
        'accounts.switchClub': switchClub,
        'safety.hide': () => void sent.push('write'),
      },
    });
    await tap('Switch: De Lob');
    await act(() => call('safety.hide', { hidden: true }));
    expect(session.get()).toMatchObject({ status: 'signedIn', me: { id: tom.id } });
    expect(sent).toEqual(['tom at De Lob', tom.id, 'write']);
  });
});
