import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { session } from '@/client/session';
import { refuse, renderScreen, tom } from '@/testing/render-screen';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { RegisterScreen } from './register-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';
import { WelcomeScreen } from './welcome-screen';

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const signedIn = () => waitFor(() => expect(session.get().status).toBe('signedIn'));

function fillIn() {
  type('E-mail address', 'Tom@example.org');
  type('Password', 'a long password');
}

async function register(api: object) {
  await renderScreen(<RegisterScreen />, { me: null, api, params: { number: '12345678' } });
  fillIn();
  fireEvent.press(screen.getByRole('checkbox', { name: 'I accept the house rules' }));
  press('Create account');
}

test('registering asks for a club and then a code, and keeps what was typed', async () => {
  const clubs = [
    { id: 'lob', name: 'De Lob', city: 'Ede' },
    { id: 'smash', name: 'De Smash', city: 'Utrecht' },
  ];
  const mail = jest.fn();
  const create = jest.fn(({ code }) => (code === 'GOOD' ? tokens : refuse('wrong_claim_code')));
  await register({
    'accounts.verifyMember': ({ clubId }) =>
      clubId ? { status: 'needs_code', byMail: true } : { status: 'several_clubs', clubs },
    'accounts.mailClaimCode': mail,
    'accounts.register': create,
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'De Smash, Utrecht' }));
  press('Create account');
  await screen.findByText(/We have e-mailed a claim code/);

  type('Claim code', 'BAD');
  press('Create account');
  await screen.findByText('This code is wrong or has expired');
  type('Claim code', 'GOOD');
  press('Create account');
  await signedIn();
  expect(mail).toHaveBeenCalledTimes(1);
  expect(create).toHaveBeenLastCalledWith(
    expect.objectContaining({ clubId: 'smash', email: 'tom@example.org', device: 'phone' }),
  );
});

test('nothing is sent until the house rules are accepted', async () => {
  const verify = jest.fn();
  const api = { 'accounts.verifyMember': verify };
  await renderScreen(<RegisterScreen />, { me: null, api, params: { number: '12345678' } });
  fillIn();
  press('Create account');
  expect(await screen.findByText(/^Accept the house rules/)).toBeOnTheScreen();
  expect(verify).not.toHaveBeenCalled();
});

test('a registered number says how to reach the club, until another is typed', async () => {
  const verdict = { status: 'registered', clubName: 'De Smash', contactEmail: 'info@example.org' };
  await register({ 'accounts.verifyMember': () => verdict });
  expect(await screen.findByText('Number already registered')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'info@example.org' })).toBeOnTheScreen();
  await act(async () => type('Federation number', '12345679'));
  expect(screen.queryByText('Number already registered')).not.toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'info@example.org' })).not.toBeOnTheScreen();
});

test('signing in without a connection says so', async () => {
  await renderScreen(<SignInScreen />, { me: null, offline: true });
  fillIn();
  press('Sign in');
  expect(await screen.findByText("Can't reach sign-in, try again")).toBeOnTheScreen();
});

test('signing in brings the language that the member chose', async () => {
  const api = {
    'accounts.signIn': () => tokens,
    'members.me': () => ({ ...tom, language: 'nl' as const }),
  };
  await renderScreen(<SignInScreen />, { me: null, api });
  fillIn();
  press('Sign in');
  expect(await screen.findByLabelText('Wachtwoord')).toBeOnTheScreen();
});

test('a server without mail says so before anything is typed', async () => {
  await renderScreen(<ForgotPasswordScreen />, {
    me: null,
    api: { 'accounts.resetOptions': () => ({ canMail: false }) },
  });
  expect(await screen.findByText('This server cannot send e-mail')).toBeOnTheScreen();
});

test('an expired link offers a new one', async () => {
  const api = { 'accounts.resetPassword': () => refuse('reset_link_expired') };
  await renderScreen(<ResetPasswordScreen />, { me: null, api, params: { token: 'old' } });
  type('New password', 'a long password');
  press('Save and sign in');
  fireEvent.press(await screen.findByRole('button', { name: 'Ask for a new link' }));
  expect(router.replace).toHaveBeenCalledWith('/forgot-password');
});

test('in the demo one tap signs in', async () => {
  const members = [{ name: 'Sanne', email: 'sanne@example.org', isAdmin: false }];
  const guide = { clubName: 'De Smash', password: 'demo', members, unclaimedNumbers: [] };
  const demo = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true, json: async () => guide });
  const signIn = jest.fn(() => tokens);
  await renderScreen(<WelcomeScreen />, { me: null, api: { 'accounts.signIn': signIn } });
  fireEvent.press(await screen.findByRole('button', { name: 'Sanne' }));
  await signedIn();
  expect(signIn).toHaveBeenCalledWith({
    email: 'sanne@example.org',
    password: 'demo',
    device: 'phone',
  });
  demo.mockRestore();
});
