import { followMove } from '../features/games/calling';
import { answerMove } from '../features/matches/changing';
import { forMember } from '../platform/http/implement';

export const moveMatchRoutes = {
  answerMove: forMember.matches.answerMove.handler(async ({ context: { scope }, input }) => {
    const moved = await answerMove(scope, input.id, new Date(input.start), input.agree);
    if (moved?.gameId) await followMove(scope, moved.gameId);
  }),
};
