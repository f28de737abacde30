import { forMember } from '../../platform/http/implement';
import { readBoard } from './board';
import { closePosts, savePost, threadAbout } from './posts';

const route = forMember.partners;

export const partnersRoutes = {
  board: route.board.handler(({ context, input }) =>
    readBoard(context.scope, input.sport, input.cursor),
  ),
  save: route.save.handler(({ context, input }) => savePost(context.scope, input.sport, input)),
  close: route.close.handler(({ context: { scope }, input }) =>
    closePosts(scope, [scope.memberId], input.sport),
  ),
  reply: route.reply.handler(async ({ context, input }) => ({
    threadId: await threadAbout(context.scope, input.id),
  })),
};
