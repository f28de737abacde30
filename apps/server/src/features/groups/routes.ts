import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { setSeriesState } from '../series/planning';
import { requireOrganiser } from '../series/series';
import { answerDate, moveGroupDate, setSkipped, settleShortCourt } from './answering';
import { viewDate } from './date-view';
import { readOwnGroup } from './group';
import { listGroups, seekingGroups, viewGroup } from './group-view';
import { groupKind } from './kind';
import {
  inviteToGroup,
  joinGroup,
  readGroupToOrganise,
  setMember,
  takeOutOfGroup,
} from './membership';
import { changeGroup, startGroup } from './planning';
import { resultsOfGroup } from './results';

const route = forMember.groups;

export const groupsRoutes = {
  list: route.list.handler(async ({ context }) => ({ items: await listGroups(context.scope) })),
  seeking: route.seeking.handler(({ context, input }) => seekingGroups(context.scope, input)),
  get: route.get.handler(({ context, input }) => viewGroup(context.scope, input.id, input.key)),
  results: route.results.handler(({ context, input }) =>
    resultsOfGroup(context.scope, input.id, input.cursor),
  ),
  create: route.create.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await startGroup(scope, input);
  }),
  change: route.change.handler(({ context, input }) => changeGroup(context.scope, input)),
  setState: route.setState.handler(async ({ context: { scope }, input }) => {
    const group = await readOwnGroup(scope, input.id);
    requireOrganiser(scope, group);
    await setSeriesState(scope, groupKind, group, input.state);
  }),
  invite: route.invite.handler(async ({ context: { scope }, input }) =>
    inviteToGroup(scope, await readGroupToOrganise(scope, input.id), input.memberIds, input.role),
  ),
  join: route.join.handler(({ context, input }) => joinGroup(context.scope, input)),
  setMember: route.setMember.handler(({ context, input }) => setMember(context.scope, input)),
  remove: route.remove.handler(({ context, input }) =>
    takeOutOfGroup(context.scope, input.id, input.memberId),
  ),

  date: route.date.handler(({ context, input }) => viewDate(context.scope, input.id)),
  answer: route.answer.handler(({ context, input }) =>
    answerDate(context.scope, input.id, input.answer),
  ),
  settleShort: route.settleShort.handler(({ context, input }) =>
    settleShortCourt(context.scope, input.id, input.play),
  ),
  setSkipped: route.setSkipped.handler(({ context, input }) =>
    setSkipped(context.scope, input.id, input.skipped),
  ),
  move: route.move.handler(({ context, input }) => moveGroupDate(context.scope, input)),
};
