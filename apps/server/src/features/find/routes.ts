import { forMember } from '../../platform/http/implement';
import { momentsWith, searchSingles } from './search';
import { snapshotOf } from './snapshot';

export const findRoutes = {
  singles: forMember.find.singles.handler(async ({ context: { scope }, input }) =>
    searchSingles(
      await snapshotOf(scope, input.sport),
      scope,
      input.days,
      Number(input.cursor ?? 0),
    ),
  ),
  moments: forMember.find.moments.handler(async ({ context: { scope }, input }) =>
    momentsWith(await snapshotOf(scope, input.sport), scope, input.id),
  ),
};
