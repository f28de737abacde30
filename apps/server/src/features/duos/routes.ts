import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { answerInvite, invite, pendingInvites } from './invites';
import { duosOf } from './own-duos';

const route = forMember.duos;

export const duosRoutes = {
  mine: route.mine.handler(async ({ context: { scope } }) => ({
    duos: await duosOf(scope, scope.memberId),
    invites: await pendingInvites(scope),
  })),
  invite: route.invite.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await invite(scope, input);
    const duos = await duosOf(scope, scope.memberId);
    return {
      formed: duos.some((duo) => duo.sport === input.sport && duo.partner.id === input.memberId),
    };
  }),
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
