import { givesNotice } from '@clubmatch/domain/challenges';
import type { MemberScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { Refusal } from '../../platform/refusal';
import { recordBookedCourt } from '../courts/holds';
import { choosePartner, proposeMove } from './changing';
import { readMatch, readScheduled } from './own-matches';
import { announceMatch, callOffMatch } from './scheduling';

const route = forMember.matches;

/** Whether the member's match can still simply be cancelled. */
const inTime = async (scope: MemberScope, id: string) =>
  givesNotice(Date.parse((await readScheduled(scope, id)).start), +scope.now);

export const matchesRoutes = {
  get: route.get.handler(({ context, input }) => readMatch(context.scope, input.id)),
  cancel: route.cancel.handler(async ({ context: { scope }, input: { id } }) => {
    if (!(await inTime(scope, id))) throw new Refusal('too_late_to_cancel');
    await callOffMatch(scope, id, 'cancelled');
  }),
  callOff: route.callOff.handler(async ({ context: { scope }, input: { id } }) => {
    await callOffMatch(scope, id, (await inTime(scope, id)) ? 'cancelled' : 'not_played');
  }),
  recordCourt: route.recordCourt.handler(async ({ context: { scope }, input: { id, courtId } }) => {
    await readScheduled(scope, id);
    await recordBookedCourt(scope, id, courtId);
    await announceMatch(scope, id);
  }),
  proposeMove: route.proposeMove.handler(({ context, input }) =>
    proposeMove(context.scope, input.id, new Date(input.start)),
  ),
  choosePartner: route.choosePartner.handler(({ context, input }) =>
    choosePartner(context.scope, input.id, input.partnerId),
  ),
};
