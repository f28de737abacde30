/** Holidays, and extra times outside the usual week. */
import type { Contract } from '@clubmatch/contract';
import { minutesOf } from '@clubmatch/domain/dates';
import { MAX_EXCEPTIONS } from '@clubmatch/domain/slots';
import { wallTime } from '@clubmatch/domain/zone';
import type { InferContractRouterOutputs } from '@orpc/contract';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';

type Exception = InferContractRouterOutputs<Contract>['availability']['get']['exceptions'][number];

export const exceptionsToCome = ({ db, memberId, zone, now }: MemberScope) =>
  db
    .selectFrom('availabilityException')
    .select(['id', 'sport', 'available', 'firstDate', 'lastDate', 'fromMinute', 'toMinute'])
    .where('memberId', '=', memberId)
    .where('lastDate', '>=', wallTime(zone, now).date)
    .orderBy('firstDate')
    .execute();

export async function saveException(scope: MemberScope, input: Exception): Promise<void> {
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
    .onConflict((conflict) => conflict.columns(['clubId', 'memberId', 'id']).doUpdateSet(exception))
    .execute()
    .catch(refuseOn({ exception_in_order: 'ends_before_start' }));
}

export async function removeException(scope: MemberScope, id: string): Promise<void> {
  await scope.db
    .deleteFrom('availabilityException')
    .where('memberId', '=', scope.memberId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
