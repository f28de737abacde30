import { PASSWORD_LENGTH } from '@clubmatch/domain/joining';
import { type } from 'arktype';
import { ClubTime, Email, FederationNo, Id, Language, text } from './fields';
import { adminRoute, memberRoute, publicRoute } from './route';

export const accountsRefusals = {
  wrong_credentials: 401,
  number_not_found: 404,
  number_registered: 409,
  club_not_chosen: 409,
  wrong_claim_code: 403,
  email_taken: 409,
  cannot_mail: 409,
  reset_link_expired: 410,
} as const;

/** A browser keeps its refresh token in an HttpOnly cookie; a phone gets it in the reply. */
const Device = type("'browser' | 'phone'");
export type Device = typeof Device.infer;

export const Tokens = type({ accessToken: 'string', 'refreshToken?': 'string' });
export type Tokens = typeof Tokens.infer;

const Password = type.string.atMostLength(PASSWORD_LENGTH.max);
const NewPassword = Password.atLeastLength(PASSWORD_LENGTH.min);

export const SignInForm = type({ email: Email, password: Password.atLeastLength(1) });
const NewAccount = type({
  email: Email,
  password: NewPassword,
  federationNo: FederationNo,
});
const MAX_CODE_LENGTH = 40;
/** The code stays empty until the server asks for one. */
export const RegisterForm = NewAccount.merge({ code: text(MAX_CODE_LENGTH, 0) });
export const ForgotPasswordForm = type({ email: Email });
export const NewPasswordForm = type({ password: NewPassword });

/** The club is needed only for a number that is on several lists. */
const Claim = type({ federationNo: FederationNo, 'clubId?': Id });
export type Claim = typeof Claim.infer;

const Registration = NewAccount.merge(Claim).merge({
  'code?': text(MAX_CODE_LENGTH, 0),
  language: Language,
  device: Device,
});
export type Registration = typeof Registration.infer;

/** What stands between a number and an account. It never holds anything from the list entry. */
export const Verdict = type.or(
  { status: "'open' | 'not_found'" },
  { status: "'needs_code'", byMail: 'boolean' },
  { status: "'registered'", clubName: 'string', contactEmail: 'string | null' },
  {
    status: "'several_clubs'",
    clubs: type({ id: 'string', name: 'string', city: 'string' }).array(),
  },
);
export type Verdict = typeof Verdict.infer;

export const accounts = {
  verifyMember: publicRoute('POST', '/verify-member', 'Whether a federation number can register')
    .input(Claim)
    .output(Verdict),
  mailClaimCode: publicRoute(
    'POST',
    '/claim-code',
    "Mail a claim code to the address on the club's list",
  ).input(Claim.merge({ language: Language })),
  register: publicRoute('POST', '/register', 'Create an account and claim a federation number')
    .input(Registration)
    .output(Tokens),

  signIn: publicRoute('POST', '/sign-in', 'Sign in with an e-mail address and password')
    .input(SignInForm.merge({ device: Device }))
    .output(Tokens),
  refresh: publicRoute('POST', '/session/refresh', 'Trade the refresh token for new tokens')
    .input(type({ 'refreshToken?': 'string <= 200' }))
    .output(Tokens),
  signOut: memberRoute('POST', '/session/end', 'Sign out on this device'),

  resetOptions: publicRoute('GET', '/password-reset', 'Whether a reset link can be mailed').output(
    type({ canMail: 'boolean' }),
  ),
  requestReset: publicRoute(
    'POST',
    '/password-reset',
    'Mail a reset link. The reply is the same for an unknown address',
  ).input(ForgotPasswordForm.merge({ language: Language })),
  resetPassword: publicRoute('PUT', '/password', 'Set a new password, and end every sign-in')
    .input(NewPasswordForm.merge({ token: 'string <= 200' }))
    .output(type({ email: 'string' })),

  handOverCode: adminRoute(
    'POST',
    '/admin/members/{federationNo}/claim-code',
    'Make a claim code to hand over. It replaces the previous one',
  )
    .input(type({ federationNo: FederationNo }))
    .output(type({ code: 'string', expiresAt: ClubTime })),
};
