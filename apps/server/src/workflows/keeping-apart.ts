/** Blocks, consent and suspension, with what they undo in every feature. */
import { logAdminAction } from '../features/clubs/admin-log';
import { readEntry } from '../features/members/entries';
import { markSuspended, nameAndNumber } from '../features/members/list';
import { addBlock } from '../features/safety/blocks';
import { closeReport, removeReported } from '../features/safety/reports';
import { recordConsent } from '../features/safety/visibility';
import type { MemberScope } from '../platform/database/scopes';
import { forMember } from '../platform/http/implement';
import { Refusal } from '../platform/refusal';
import { settleDeparture } from './departures';
import { endImpossiblePlans } from './end-plans';

async function setSuspended(scope: MemberScope, federationNo: string, suspended: boolean) {
  const entry = await readEntry(scope, federationNo);
  if (entry.suspended === suspended) return;
  const memberId = entry.claim?.person.id;
  if (memberId === scope.memberId) throw new Refusal('own_suspension');
  await markSuspended(scope, federationNo, suspended);
  if (suspended && memberId) await settleDeparture(scope, [memberId]);
  await logAdminAction(
    scope,
    suspended ? 'member_suspended' : 'member_reinstated',
    nameAndNumber(entry),
  );
}

const route = forMember.safety;

export const keepingApartRoutes = {
  block: route.block.handler(async ({ context: { scope }, input }) => {
    if (await addBlock(scope, input.id)) await endImpossiblePlans(scope, scope.memberId);
  }),

  setConsent: route.setConsent.handler(async ({ context: { scope }, input }) => {
    await recordConsent(scope, input.id, input.consent);
    await endImpossiblePlans(scope, input.id);
  }),

  setSuspended: route.setSuspended.handler(({ context, input }) =>
    setSuspended(context.scope, input.federationNo, input.suspended),
  ),

  settleReport: route.settleReport.handler(async ({ context: { scope }, input }) => {
    const report = await closeReport(scope, input.id);
    if (input.remove) await removeReported(scope, report);
    await logAdminAction(
      scope,
      input.remove ? 'reported_removed' : 'report_closed',
      nameAndNumber(report),
    );
    if (input.suspend) await setSuspended(scope, report.federationNo, true);
  }),
};
