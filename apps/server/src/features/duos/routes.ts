import { forMember } from '../../platform/http/implement';
import { answerInvite, invite, pendingInvites } from './invites';
import { duosOf } from './own-duos';

const route = forMember.duos;

export const duosRoutes = {
  mine: route.mine.handler(async ({ context: { scope } }) => ({
    duos: await duosOf(scope, scope.memberId),
    invites: await pendingInvites(scope),
  })),
  invite: route.invite.handler(async ({ context, input }) => ({
    formed: await invite(context.scope, input),
  })),
  accept: route.accept.handler(({ context, input }) =>
    answerInvite(context.scope, input.id, 'accepted'),
  ),
  decline: route.decline.handler(({ context, input }) =>
    answerInvite(context.scope, input.id, 'declined'),
  ),
  withdraw: route.withdraw.handler(({ context, input }) =>
    answerInvite(context.scope, input.id, 'withdrawn'),
  ),
};
