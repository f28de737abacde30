import { sql } from 'kysely';
import { isRepeat } from '../../platform/client-ids';
import type { MemberScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { Refusal } from '../../platform/refusal';
import { duosOf } from '../duos/own-duos';
import { cancelGame, openGame } from './hosting';
import { dropOutOfMatch, joinGame, leaveGame } from './joining';
import { listGames, viewGame } from './listing';
import { repeatMatch } from './repeating';

const route = forMember.games;

/** Somebody who hides from Find is invited only by their own partner. */
async function requireFindable(scope: MemberScope, inviteeIds: string[]): Promise<void> {
  const partnerIds = (await duosOf(scope, scope.memberId)).map(({ partner }) => partner.id);
  const strangers = inviteeIds.filter((id) => !partnerIds.includes(id));
  const hiding = scope.db
    .selectFrom('member')
    .select('id')
    .where(sql<boolean>`id = any (${strangers}::uuid[]) and hidden`);
  if (await hiding.executeTakeFirst()) throw new Refusal('player_unavailable');
}

export const gamesRoutes = {
  list: route.list.handler(({ context, input }) => listGames(context.scope, input)),
  get: route.get.handler(({ context, input }) => viewGame(context.scope, input.id)),
  create: route.create.handler(async ({ context: { scope }, input }) => {
    if (await isRepeat(scope, input.id, input)) return;
    await requireFindable(scope, input.inviteeIds);
    await openGame(scope, input);
  }),
  join: route.join.handler(({ context, input }) => joinGame(context.scope, input.id, input.orWait)),
  leave: route.leave.handler(({ context, input }) => leaveGame(context.scope, input.id)),
  cancel: route.cancel.handler(({ context, input }) => cancelGame(context.scope, input.id)),
  dropOut: route.dropOut.handler(({ context, input }) => dropOutOfMatch(context.scope, input.id)),
  repeat: route.repeat.handler(async ({ context, input }) => ({
    made: await repeatMatch(context.scope, input),
  })),
};
