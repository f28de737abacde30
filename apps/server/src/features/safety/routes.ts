import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { liftBlock, listBlocks } from './blocks';
import { reportConduct, listReports } from './reports';
import { readVisibility, setVisibility } from './visibility';

const route = forMember.safety;

export const safetyRoutes = {
  standing: route.standing.handler(({ context: { scope } }) =>
    readVisibility(scope, scope.memberId),
  ),
  hide: route.hide.handler(({ context, input }) =>
    setVisibility(context.scope, { hidden: input.hidden }),
  ),
  setOffRanking: route.setOffRanking.handler(({ context, input }) =>
    setVisibility(context.scope, { offRanking: input.offRanking }),
  ),
  blocks: route.blocks.handler(async ({ context }) => ({ items: await listBlocks(context.scope) })),
  unblock: route.unblock.handler(({ context, input }) => liftBlock(context.scope, input.id)),
  report: route.report.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await reportConduct(scope, input);
  }),
  reports: route.reports.handler(({ context, input }) => listReports(context.scope, input.cursor)),
};
