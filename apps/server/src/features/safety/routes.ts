import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { liftBlock, listBlocks } from './blocks';
import { fileReport, listReports } from './reports';
import { readStanding, setVisibility } from './standing';

const route = forMember.safety;

export const safetyRoutes = {
  standing: route.standing.handler(({ context: { scope } }) => readStanding(scope, scope.memberId)),
  hide: route.hide.handler(({ context, input }) =>
    setVisibility(context.scope, { hidden: input.hidden }),
  ),
  setOffRanking: route.setOffRanking.handler(({ context, input }) =>
    setVisibility(context.scope, { offRanking: input.offRanking }),
  ),
  blocks: route.blocks.handler(async ({ context }) => ({ items: await listBlocks(context.scope) })),
  unblock: route.unblock.handler(({ context, input }) => liftBlock(context.scope, input.id)),
  report: route.report.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await fileReport(scope, input);
  }),
  reports: route.reports.handler(({ context, input }) => listReports(context.scope, input.cursor)),
};
