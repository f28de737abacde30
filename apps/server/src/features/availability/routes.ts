import { clockTime } from '@clubmatch/domain/dates';
import { blocksOf } from '@clubmatch/domain/slots';
import { forMember } from '../../platform/http/implement';
import { exceptionsToCome } from './exceptions';
import { changeWeek, replaceWeek } from './weeks';

const route = forMember.availability;

export const availabilityRoutes = {
  get: route.get.handler(async ({ context: { scope } }) => {
    const weeks = await scope.db
      .selectFrom('availabilityWeek')
      .select(['sport', 'days'])
      .where('memberId', '=', scope.memberId)
      .execute();
    return {
      weeks: weeks.map(({ sport, days }) => ({ sport, blocks: blocksOf(days) })),
      exceptions: (await exceptionsToCome(scope)).map(({ fromMinute, toMinute, ...rest }) => ({
        ...rest,
        from: clockTime(fromMinute),
        to: clockTime(toMinute),
      })),
    };
  }),

  saveWeek: route.saveWeek.handler(({ context: { scope }, input: { sport, blocks } }) =>
    replaceWeek(scope, sport, blocks),
  ),

  changeWeek: route.changeWeek.handler(async ({ context: { scope }, input }) => ({
    sport: input.sport,
    blocks: blocksOf(await changeWeek(scope, input)),
  })),
};
