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
import { requestReset, resetPassword } from './password-reset';
import { readRefreshCookie, writeRefreshCookie } from './refresh-cookie';
import { register } from './registration';
import { type Grant, endSession, refreshSession, signIn } from './sessions';
import { lookUp, verdictOn } from './verify-member';

const route = forAnyone.accounts;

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
      await register(context.services, networkOf(context.request), input),
    ),
  ),

  signIn: route.signIn.handler(async ({ context, input }) =>
    deliver(
      context,
      input.device,
      await signIn(context.services, networkOf(context.request), input),
    ),
  ),
  refresh: route.refresh.handler(async ({ context, input }) => {
    const token = input.refreshToken || readRefreshCookie(context) || '';
    const grant = await refreshSession(context.services, token);
    // A token that came in a cookie leaves in one, or a script could trade it for one it can read.
    return deliver(context, input.refreshToken ? 'phone' : 'browser', grant);
  }),
  signOut: forSlowWork.accounts.signOut.handler(async ({ context }) => {
    await inSystem(context.services, (scope) => endSession(scope, context.caller.sessionId));
    writeRefreshCookie(context);
  }),

  resetOptions: route.resetOptions.handler(({ context }) => ({
    canMail: canMail(context.services),
  })),
  requestReset: route.requestReset.handler(({ context: { services, request }, input }) =>
    requestReset(services, networkOf(request), input),
  ),
  resetPassword: route.resetPassword.handler(({ context, input }) =>
    resetPassword(context.services, input.token, input.password),
  ),

  handOverCode: forMember.accounts.handOverCode.handler(({ context, input }) =>
    handOverCode(context.scope, input.federationNo),
  ),
};
