import { type } from 'arktype';
import { Email } from './fields';
import { memberRoute, publicRoute } from './route';

export const accountsRefusals = { wrong_credentials: 401 } as const;

/** A browser keeps its refresh token in an HttpOnly cookie; a phone gets it in the reply. */
const Device = type("'browser' | 'phone'");

export const Tokens = type({ accessToken: 'string', 'refreshToken?': 'string' });
export type Tokens = typeof Tokens.infer;

export const SignInForm = type({ email: Email, password: '0 < string <= 256' });

export const accounts = {
  signIn: publicRoute('POST', '/sign-in', 'Sign in with an e-mail address and password')
    .input(SignInForm.merge({ device: Device }))
    .output(Tokens),
  refresh: publicRoute('POST', '/session/refresh', 'Trade the refresh token for new tokens')
    .input(type({ 'refreshToken?': 'string <= 200' }))
    .output(Tokens),
  signOut: memberRoute('POST', '/session/end', 'Sign out on this device'),
};
