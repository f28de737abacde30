import type { Device, Tokens } from '@clubmatch/contract/accounts';
import { inSystem } from '../../platform/database/scopes';
import {
  type RequestContext,
  forAnyone,
  forMember,
  forSlowWork,
} from '../../platform/http/implement';
import { networkOf } from '../../platform/http/network';
import { canMail } from '../../platform/mail/mailer';
import { handOverCode } from './claim-codes';
import { requestClaimCode } from './claim-mail';
import { confirmByAdmin } from './claims';
import { actOnMember, changeEmail, changePassword, readAccount } from './credentials';
import { mailSignIn, signInByMail } from './mail-sign-in';
import { confirmSelf, joinClub, listClubs, switchMember } from './memberships';
import { moveToOwnAccount } from './own-account';
import { mailResetLink, requestMail, resetPassword } from './password-reset';
import { readRefreshCookie, writeRefreshCookie } from './refresh-cookie';
import { register } from './registration';
import { type Grant, type Visitor, endSession, refreshSession, signIn } from './sessions';
import { browserName, endOtherSignIns, listSignIns } from './sign-ins';
import { lookUp, verdictOn } from './verify-member';

const route = forAnyone.accounts;
const own = forSlowWork.accounts;

const visitorOf = ({ request }: RequestContext, device: Device): Visitor => ({
  network: networkOf(request),
  browser: device === 'phone' ? null : browserName(request.headers['user-agent']),
});

async function deliver(context: RequestContext, device: Device, grant: Grant): Promise<Tokens> {
  const accessToken = await context.tokens.sign(grant.sessionId);
  if (device === 'phone') return { accessToken, refreshToken: grant.refreshToken };
  writeRefreshCookie(context, grant.refreshToken);
  return { accessToken };
}

export const accountsRoutes = {
  verifyMember: route.verifyMember.handler(async ({ context: { services, request }, input }) =>
    verdictOn(await lookUp(services, networkOf(request), input)),
  ),
  mailClaimCode: route.mailClaimCode.handler(({ context: { services, request }, input }) =>
    requestClaimCode(services, networkOf(request), input),
  ),
  register: route.register.handler(async ({ context, input }) =>
    deliver(
      context,
      input.device,
      await register(context.services, visitorOf(context, input.device), input),
    ),
  ),
  confirm: own.confirm.handler(({ context: { caller, request }, input }) =>
    confirmSelf(caller, networkOf(request), input),
  ),

  signIn: route.signIn.handler(async ({ context, input }) =>
    deliver(
      context,
      input.device,
      await signIn(context.services, visitorOf(context, input.device), input),
    ),
  ),
  requestSignInMail: route.requestSignInMail.handler(({ context: { services, request }, input }) =>
    requestMail(services, networkOf(request), mailSignIn, input),
  ),
  signInByMail: route.signInByMail.handler(async ({ context, input }) =>
    deliver(
      context,
      input.device,
      await signInByMail(context.services, visitorOf(context, input.device), input),
    ),
  ),
  refresh: route.refresh.handler(async ({ context, input }) => {
    const token = input.refreshToken || readRefreshCookie(context) || '';
    const grant = await refreshSession(context.services, token);
    // A token that came in a cookie leaves in one, or a script could trade it for one it can read.
    return deliver(context, input.refreshToken ? 'phone' : 'browser', grant);
  }),
  signOut: own.signOut.handler(async ({ context }) => {
    await inSystem(context.services, (scope) => endSession(scope, context.caller.sessionId));
    writeRefreshCookie(context);
  }),

  resetOptions: route.resetOptions.handler(({ context }) => ({
    canMail: canMail(context.services),
  })),
  requestReset: route.requestReset.handler(({ context: { services, request }, input }) =>
    requestMail(services, networkOf(request), mailResetLink, input),
  ),
  resetPassword: route.resetPassword.handler(({ context, input }) =>
    resetPassword(context.services, input.token, input.password),
  ),

  get: own.get.handler(({ context: { services, caller } }) =>
    inSystem(services, async (scope) => ({
      ...(await readAccount(scope, caller.accountId)),
      signIns: await listSignIns(scope, caller),
    })),
  ),
  changePassword: own.changePassword.handler(({ context: { caller, request }, input }) =>
    changePassword(caller, networkOf(request), input),
  ),
  changeEmail: own.changeEmail.handler(({ context: { caller, request }, input }) =>
    changeEmail(caller, networkOf(request), input),
  ),
  endSignIn: own.endSignIn.handler(({ context: { services, caller }, input }) =>
    inSystem(services, (scope) => endOtherSignIns(scope, caller, input.id)),
  ),
  endOtherSignIns: own.endOtherSignIns.handler(({ context: { services, caller } }) =>
    inSystem(services, (scope) => endOtherSignIns(scope, caller)),
  ),

  clubs: own.clubs.handler(({ context: { services, caller } }) =>
    inSystem(services, (scope) => listClubs(scope, caller)),
  ),
  joinClub: own.joinClub.handler(({ context: { caller, request }, input }) =>
    joinClub(caller, networkOf(request), input),
  ),
  switchClub: own.switchClub.handler(({ context: { caller, request }, input }) =>
    actOnMember(caller, networkOf(request), input, (scope) => switchMember(scope, caller, input)),
  ),
  moveMember: own.moveMember.handler(({ context: { caller, request }, input }) =>
    moveToOwnAccount(caller, networkOf(request), input),
  ),

  confirmMember: forMember.accounts.confirmMember.handler(({ context, input }) =>
    confirmByAdmin(context.scope, input.id),
  ),
  handOverCode: forMember.accounts.handOverCode.handler(({ context, input }) =>
    handOverCode(context.scope, input.federationNo),
  ),
};
