import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { cancelGame, editGame, openGame, openUpGame } from './hosting';
import { askToJoin, inviteToGame, removePlayer, requireNameable } from './inviting';
import { dropOutOfMatch, joinGame, leaveGame } from './joining';
import { listGames, viewGame } from './listing';
import { repeatMatch } from './repeating';

const route = forMember.games;

export const gamesRoutes = {
  list: route.list.handler(({ context, input }) => listGames(context.scope, input)),
  get: route.get.handler(({ context, input }) => viewGame(context.scope, input.id)),
  create: route.create.handler(async ({ context: { scope }, input }) => {
    if (await isRepeat(scope, input.id, input)) return;
    const { inviteeIds = [], named = [] } = input;
    await requireNameable(scope, [
      ...inviteeIds,
      ...named.flatMap(({ memberId }) => memberId ?? []),
    ]);
    await openGame(scope, input);
  }),
  edit: route.edit.handler(({ context, input }) => editGame(context.scope, input)),
  openUp: route.openUp.handler(({ context, input }) => openUpGame(context.scope, input.id)),
  invite: route.invite.handler(({ context, input }) => inviteToGame(context.scope, input)),
  remove: route.remove.handler(({ context, input }) =>
    removePlayer(context.scope, input.id, input.memberId),
  ),
  ask: route.ask.handler(({ context, input }) => askToJoin(context.scope, input.id)),
  join: route.join.handler(({ context, input }) => joinGame(context.scope, input.id, input.orWait)),
  leave: route.leave.handler(({ context, input }) => leaveGame(context.scope, input.id)),
  cancel: route.cancel.handler(({ context, input }) => cancelGame(context.scope, input.id)),
  dropOut: route.dropOut.handler(({ context, input }) =>
    dropOutOfMatch(context.scope, input.id, input.substitute),
  ),
  repeat: route.repeat.handler(async ({ context, input }) => ({
    made: await repeatMatch(context.scope, input),
  })),
};
