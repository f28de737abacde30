import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { acceptChallenge, closeChallenge, counterChallenge } from './answering';
import { readChallenge } from './own-challenges';
import { sendChallenge } from './sending';

const route = forMember.challenges;

export const challengesRoutes = {
  send: route.send.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await sendChallenge(scope, input);
  }),
  get: route.get.handler(({ context, input }) => readChallenge(context.scope, input.id)),
  accept: route.accept.handler(async ({ context, input }) => ({
    matchId: await acceptChallenge(context.scope, input.id, Date.parse(input.start)),
  })),
  counter: route.counter.handler(({ context, input }) =>
    counterChallenge(context.scope, input.id, input.moments),
  ),
  decline: route.decline.handler(({ context, input }) =>
    closeChallenge(context.scope, input.id, 'declined'),
  ),
  withdraw: route.withdraw.handler(({ context, input }) =>
    closeChallenge(context.scope, input.id, 'withdrawn'),
  ),
};
