import { PASSWORD_LENGTH } from '@clubmatch/domain/joining';
import { type ArkErrors, type } from 'arktype';
import { ById, ClubTime, Email, FederationNo, Id, Language, text } from './fields';
import { adminRoute, madeFrom, memberRoute, publicRoute } from './route';

export const accountsRefusals = {
  wrong_credentials: 401,
  number_not_found: 404,
  number_registered: 409,
  club_not_chosen: 409,
  wrong_claim_code: 403,
  email_taken: 409,
  cannot_mail: 409,
  reset_link_expired: 410,
  wrong_password: 403,
  email_in_use: 409,
  club_in_use: 409,
  successor_needed: 409,
  unconfirmed: 403,
  wrong_invitation: 403,
  only_member: 409,
  password_needed: 400,
  admin_needs_password: 403,
} as const;

/** A browser keeps its refresh token in an HttpOnly cookie; a phone gets it in the reply. */
const Device = type("'browser' | 'phone'");
export type Device = typeof Device.infer;

export const Tokens = type({ accessToken: 'string', 'refreshToken?': 'string' });
export type Tokens = typeof Tokens.infer;

const Password = type.string.atMostLength(PASSWORD_LENGTH.max);
export const NewPassword = Password.atLeastLength(PASSWORD_LENGTH.min);

/** For a form on a server that can mail. Left empty, the account signs in by mail alone. */
export const OptionalPassword = type('string').pipe((typed): string | ArkErrors =>
  typed === '' ? typed : NewPassword(typed),
);

/** Except when signing in, the code of a sign-in mail serves as well. */
const CurrentPassword = Password.atLeastLength(1);

export const SignInForm = type({ email: Email, password: CurrentPassword });
export const OwnerForm = SignInForm.pick('password');
export const ChangePasswordForm = type({ password: CurrentPassword, newPassword: NewPassword });
const NewAccount = type({
  email: Email,
  password: NewPassword,
  federationNo: FederationNo,
});
const MAX_CODE_LENGTH = 40;
/** The code stays empty until the server asks for one. */
export const RegisterForm = NewAccount.merge({
  code: text(MAX_CODE_LENGTH, 0),
  acceptsRules: type('boolean').pipe((ticked) => ticked, type('true')),
});
export const HouseholdMemberForm = type({
  federationNo: FederationNo,
  code: text(MAX_CODE_LENGTH, 0),
});
export const OwnAddressForm = ChangePasswordForm.merge({ email: Email });
/** The club's invitation link can be pasted in place of a code. */
export const ClaimCodeForm = type({ code: text(500) });
export const ForgotPasswordForm = type({ email: Email });
/** The code stays empty until the mail has been sent. */
export const MailSignInForm = ForgotPasswordForm.merge({ code: text(MAX_CODE_LENGTH, 0) });
/** Either the token in a sign-in mail's link, or the address and the mail's code. */
const MailedProof = MailSignInForm.merge({ token: 'string <= 200' }).partial();
export type MailedProof = typeof MailedProof.infer;
export const NewPasswordForm = type({ password: NewPassword });

/** What shows that a number is somebody's own: a claim code, or the secret in the club's link. */
export const Proof = type({ 'code?': text(MAX_CODE_LENGTH, 0), 'invitation?': text(100, 0) });
export type Proof = typeof Proof.infer;

/** The club is needed only for a number that is on several lists, and an invitation names it too. */
const Claim = Proof.pick('invitation').merge({ federationNo: FederationNo, 'clubId?': Id });
export type Claim = typeof Claim.infer;

const Registration = NewAccount.merge(Claim).merge(Proof).merge({
  'password?': NewPassword,
  acceptsRules: 'true',
  language: Language,
  device: Device,
});
export type Registration = typeof Registration.infer;

/** What stands between a number and an account. It never holds anything from the list entry. */
export const Verdict = type.or(
  { status: "'open' | 'not_found'" },
  {
    status: "'needs_code'",
    byMail: 'boolean',
    /** A code that was mailed earlier is still good. */
    'mailed?': 'true',
    /** Somebody has registered with the number and is unconfirmed. A code takes it from them. */
    'contested?': 'true',
  },
  { status: "'registered'", clubName: 'string', contactEmail: 'string | null' },
  {
    status: "'several_clubs'",
    clubs: type({ id: 'string', name: 'string', city: 'string' }).array(),
  },
);
export type Verdict = typeof Verdict.infer;

const SignIn = type({
  id: 'string',
  /** Null for the phone app, and empty for a browser that has no known name. */
  browser: 'string | null',
  isThis: 'boolean',
  since: ClubTime,
  usedAt: ClubTime,
});

export const accounts = {
  verifyMember: publicRoute('POST', '/verify-member', 'Whether a federation number can register')
    .input(Claim)
    .output(Verdict),
  mailClaimCode: publicRoute(
    'POST',
    '/claim-code',
    "Mail a claim code to the address on the club's list",
  ).input(Claim.merge({ language: Language })),
  register: publicRoute(
    'POST',
    '/register',
    'Claim a federation number, for a new account or the one that has this address and password',
  )
    .input(Registration)
    .output(Tokens),

  confirm: memberRoute(
    'POST',
    '/me/confirmation',
    "Get confirmed with a claim code or the club's invitation",
  ).input(Proof),

  signIn: publicRoute('POST', '/sign-in', 'Sign in with an e-mail address and password')
    .input(SignInForm.merge({ device: Device }))
    .output(Tokens),
  requestSignInMail: publicRoute(
    'POST',
    '/sign-in/mail',
    'Mail a link and a code to sign in with. The reply is the same for an unknown address',
  ).input(ForgotPasswordForm.merge({ language: Language })),
  signInByMail: publicRoute('POST', '/sign-in/code', "Sign in with a mail's link or code")
    .input(MailedProof.merge({ device: Device }))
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

  get: memberRoute('GET', '/account', "The account's address and its sign-ins")
    .meta(madeFrom('profile'))
    .output(
      type({
        email: 'string',
        hasPassword: 'boolean',
        /** A link or code that was mailed to the address has been used. */
        emailProved: 'boolean',
        signIns: SignIn.array(),
      }),
    ),
  changePassword: memberRoute(
    'PUT',
    '/account/password',
    'Change the password, and end the other sign-ins',
  ).input(ChangePasswordForm),
  changeEmail: memberRoute(
    'PUT',
    '/account/email',
    'Change the address, and tell the old one',
  ).input(SignInForm.merge({ 'password?': CurrentPassword, language: Language })),
  endSignIn: memberRoute('DELETE', '/account/sign-ins/{id}', 'End another sign-in').input(ById),
  endOtherSignIns: memberRoute('DELETE', '/account/sign-ins', 'End every sign-in but this one'),
  download: memberRoute(
    'POST',
    '/account/download',
    "All of the account's data, as JSON text",
  ).output(type({ json: 'string' })),
  delete: publicRoute(
    'POST',
    '/account/deletion',
    'Delete an account. It needs no sign-in, which an inactive member cannot get',
  ).input(SignInForm),

  confirmMember: adminRoute(
    'PUT',
    '/admin/claims/{id}/confirmation',
    'Let in somebody who registered with a number alone',
  ).input(ById),
  handOverCode: adminRoute(
    'POST',
    '/admin/members/{federationNo}/claim-code',
    'Make a claim code to hand over. It replaces the previous one',
  )
    .input(type({ federationNo: FederationNo }))
    .output(type({ code: 'string', expiresAt: ClubTime })),
};
