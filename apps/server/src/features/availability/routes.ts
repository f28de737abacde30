import { clockTime, minutesOf } from '@clubmatch/domain/dates';
import { MAX_EXCEPTIONS, blocksOf } from '@clubmatch/domain/slots';
import { wallTime } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { changeWeek, replaceWeek } from './weeks';

const route = forMember.availability;

const exceptionsToCome = ({ db, memberId, zone, now }: MemberScope) =>
  db
    .selectFrom('availabilityException')
    .select(['id', 'sport', 'available', 'firstDate', 'lastDate', 'fromMinute', 'toMinute'])
    .where('memberId', '=', memberId)
    .where('lastDate', '>=', wallTime(zone, now).date)
    .orderBy('firstDate')
    .execute();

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

  saveException: route.saveException.handler(async ({ context: { scope }, input }) => {
    const { id, sport, available, firstDate, lastDate } = input;
    if (firstDate <= lastDate && lastDate < wallTime(scope.zone, scope.now).date)
      throw new Refusal('exception_in_past');
    const others = (await exceptionsToCome(scope)).filter((other) => other.id !== id);
    if (others.length >= MAX_EXCEPTIONS)
      throw new Refusal('too_many_exceptions', { values: { limit: MAX_EXCEPTIONS } });
    const exception = {
      sport,
      available,
      firstDate,
      lastDate,
      fromMinute: minutesOf(input.from),
      toMinute: minutesOf(input.to),
    };
    await scope.db
      .insertInto('availabilityException')
      .values({ ...exception, id, memberId: scope.memberId })
      .onConflict((conflict) =>
        conflict.columns(['clubId', 'memberId', 'id']).doUpdateSet(exception),
      )
      .execute()
      .catch(refuseOn({ exception_in_order: 'ends_before_start' }));
  }),

  removeException: route.removeException.handler(async ({ context: { scope }, input }) => {
    await scope.db
      .deleteFrom('availabilityException')
      .where('memberId', '=', scope.memberId)
      .where('id', '=', input.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
  }),
};
