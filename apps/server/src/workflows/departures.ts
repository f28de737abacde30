/** Every way of leaving a club settles what the member still had coming. */
import { logAdminAction } from '../features/clubs/admin-log';
import { readEntry } from '../features/members/entries';
import { editEntry, nameAndNumber, releaseClaim, saveEntries } from '../features/members/list';
import { closePosts } from '../features/partners/posts';
import type { ClubScope } from '../platform/database/scopes';
import { forMember } from '../platform/http/implement';
import { endImpossiblePlans } from './end-plans';

/**
 * For members who were just deactivated or suspended, whose membership has ended, or who turn out
 * to be juniors. Their history stays.
 */
export async function settleDeparture(scope: ClubScope, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  for (const memberId of memberIds) await endImpossiblePlans(scope, memberId);
  await closePosts(scope, memberIds);
}

export const departureRoutes = {
  edit: forMember.members.edit.handler(async ({ context: { scope }, input }) =>
    settleDeparture(scope, await editEntry(scope, input)),
  ),

  setActive: forMember.members.setActive.handler(async ({ context: { scope }, input }) => {
    const { federationNo, active } = input;
    const entry = await readEntry(scope, federationNo);
    if (entry.active === active) return;
    // The admin's decision takes the place of an end date.
    await settleDeparture(scope, await saveEntries(scope, [{ ...entry, active, lastDay: null }]));
    await logAdminAction(
      scope,
      active ? 'member_reactivated' : 'member_deactivated',
      nameAndNumber(entry),
    );
  }),

  release: forMember.members.release.handler(async ({ context: { scope }, input }) => {
    const entry = await releaseClaim(scope, input.id);
    await settleDeparture(scope, [input.id]);
    await logAdminAction(scope, 'number_released', nameAndNumber(entry));
  }),
};
