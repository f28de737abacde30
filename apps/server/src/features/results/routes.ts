import { forMember } from '../../platform/http/implement';
import { addResult } from './add';
import { confirmReport, disputeReport } from './answer';
import { listConfirmed, listDisputes, upholdReport, voidResult } from './disputes';
import { readOpenResults, readOwnResult } from './read';
import { reportScore } from './report';
import { withdrawReport } from './withdraw';

const route = forMember.results;

export const resultsRoutes = {
  get: route.get.handler(({ context, input }) => readOwnResult(context.scope, input.id)),
  open: route.open.handler(async ({ context }) => ({
    items: await readOpenResults(context.scope),
  })),
  report: route.report.handler(({ context, input }) => reportScore(context.scope, input)),
  add: route.add.handler(({ context, input }) => addResult(context.scope, input)),
  withdraw: route.withdraw.handler(({ context, input }) => withdrawReport(context.scope, input)),
  confirm: route.confirm.handler(({ context, input }) => confirmReport(context.scope, input)),
  dispute: route.dispute.handler(({ context, input }) => disputeReport(context.scope, input)),
  disputes: route.disputes.handler(({ context, input }) => listDisputes(context.scope, input)),
  confirmed: route.confirmed.handler(({ context, input }) => listConfirmed(context.scope, input)),
  uphold: route.uphold.handler(({ context, input }) => upholdReport(context.scope, input)),
  void: route.void.handler(({ context, input }) => voidResult(context.scope, input.id)),
};
