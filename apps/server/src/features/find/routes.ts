import { forMember } from '../../platform/http/implement';
import { requireFormat } from '../matches/offers';
import { shadeWeek } from './demand';
import { proposeFours, swapInFour } from './fours';
import { momentsWith, search } from './search';
import { snapshotOf } from './snapshot';
import { startsOn } from './starts';
import { startsTogether } from './together';

const route = forMember.find;

export const findRoutes = {
  search: route.search.handler(async ({ context: { scope }, input }) => {
    requireFormat(input);
    return search(await snapshotOf(scope, input.sport), scope, input);
  }),
  moments: route.moments.handler(async ({ context: { scope }, input }) => {
    requireFormat(input);
    return momentsWith(await snapshotOf(scope, input.sport), scope, input.format, input.id);
  }),
  starts: route.starts.handler(async ({ context: { scope }, input }) => ({
    items: await startsOn(scope, input),
  })),
  together: route.together.handler(async ({ context: { scope }, input }) => ({
    items: await startsTogether(scope, input),
  })),
  swap: route.swap.handler(async ({ context: { scope }, input }) => ({
    four: swapInFour(await snapshotOf(scope, input.sport), scope, input),
  })),
  fours: route.fours.handler(async ({ context: { scope }, input }) =>
    proposeFours(await snapshotOf(scope, input.sport), scope, input),
  ),
  demand: route.demand.handler(async ({ context: { scope }, input }) => ({
    shade: shadeWeek(await snapshotOf(scope, input.sport), scope),
  })),
};
