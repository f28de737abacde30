import { givesNotice } from '@clubmatch/domain/challenges';
import type { MemberScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { Refusal } from '../../platform/refusal';
import { recordBookedCourt } from '../courts/holds';
import { readMatch } from './own-matches';
import { announceMatch, callOffMatch } from './scheduling';

const route = forMember.matches;

/** Whether the member's match can still simply be cancelled. Refuses one that is off or played. */
async function requireScheduled(scope: MemberScope, id: string) {
  const { status, start } = await readMatch(scope, id);
  if (status !== 'scheduled') throw new Refusal('match_closed');
  return { inTime: givesNotice(Date.parse(start), +scope.now) };
}

export const matchesRoutes = {
  get: route.get.handler(({ context, input }) => readMatch(context.scope, input.id)),

  cancel: route.cancel.handler(async ({ context: { scope }, input: { id } }) => {
    if (!(await requireScheduled(scope, id)).inTime) throw new Refusal('too_late_to_cancel');
    await callOffMatch(scope, id, 'cancelled');
  }),

  callOff: route.callOff.handler(async ({ context: { scope }, input: { id } }) => {
    const { inTime } = await requireScheduled(scope, id);
    await callOffMatch(scope, id, inTime ? 'cancelled' : 'not_played');
  }),

  recordCourt: route.recordCourt.handler(async ({ context: { scope }, input: { id, courtId } }) => {
    await requireScheduled(scope, id);
    await recordBookedCourt(scope, id, courtId);
    await announceMatch(scope, id);
  }),
};
