/** What an organiser plans: a series of evenings, and single dates of it. */
import type { Courts, EveningPlan } from '@clubmatch/contract/evenings';
import { clockTime } from '@clubmatch/domain/dates';
import { comingDates } from '@clubmatch/domain/series';
import type { Sport } from '@clubmatch/domain/sports';
import { wallTime } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { changeDates } from '../series/dates';
import { dateOn, makeDates } from '../series/making';
import { changeSeries, startSeries } from '../series/planning';
import { readDate, readSeries } from '../series/series';
import { readForAction } from './actions';
import { type EveningRow, courtsAmong } from './evening';
import { requireEveningOrganiser } from './organisers';
import { eveningKind } from './timeline';

function countCourts(given: Courts): Courts {
  const courtIds = [...new Set(given.courtIds)];
  return { courtIds, courts: courtIds.length || given.courts };
}

const forSeries = <Plan extends EveningPlan>(plan: Plan) => ({
  ...plan,
  ...countCourts(plan),
  rated: false,
});

async function savePlan({ db }: MemberScope, seriesId: string, sport: Sport, plan: EveningPlan) {
  const { style, roundMinutes, category } = plan;
  const pointsTotal = style === 'toss' ? null : plan.pointsTotal;
  const singles = plan.singles && sport !== 'padel';
  const columns = { style, pointsTotal, roundMinutes, category, singles };
  await db
    .insertInto('eveningPlan')
    .values({ seriesId, ...columns })
    .onConflict((conflict) => conflict.columns(['clubId', 'seriesId']).doUpdateSet(columns))
    .execute();
}

export async function planEvening(
  scope: MemberScope,
  plan: EveningPlan & { id: string; sport: Sport },
) {
  await requireEveningOrganiser(scope);
  await startSeries(scope, eveningKind, { ...forSeries(plan), format: 'doubles' });
  await savePlan(scope, plan.id, plan.sport, plan);
  await makeDates(scope, eveningKind, plan.id);
}

export async function seriesToOrganise(scope: MemberScope, id: string) {
  const series = await readSeries(scope, eveningKind, id);
  await requireEveningOrganiser(scope);
  return series;
}

/** The plan as a form starts out with it: from this evening on, or from the next that has not begun. */
export async function planFrom(
  scope: MemberScope,
  evening: EveningRow,
): Promise<EveningPlan | null> {
  const { db, zone, now } = scope;
  const series = await readSeries(scope, eveningKind, evening.seriesId);
  const firstDate = comingDates(series, wallTime(zone, now).date).find(
    (day) => day >= (evening.seriesDate ?? day) && dateOn(scope, series, day).startsAt > now,
  );
  if (!firstDate || series.state === 'ended') return null;
  const plan = await db
    .selectFrom('eveningPlan')
    .selectAll()
    .where('seriesId', '=', series.id)
    .executeTakeFirstOrThrow();
  const courts = await courtsAmong(scope, series.sport, series.courtIds);
  return {
    ...series,
    ...plan,
    firstDate,
    everyWeeks: series.everyWeeks as EveningPlan['everyWeeks'],
    time: clockTime(series.startMinute),
    courtIds: courts.map(({ id }) => id),
  };
}

export async function changePlan(scope: MemberScope, plan: EveningPlan & { id: string }) {
  const series = await seriesToOrganise(scope, plan.id);
  // The dates before the change are made first, so that they get the plan as it was.
  await makeDates(scope, eveningKind, plan.id);
  await savePlan(scope, plan.id, series.sport, plan);
  await changeSeries(scope, eveningKind, series, forSeries(plan));
}

export async function dateToOrganise(scope: MemberScope, id: string) {
  const date = await readDate(scope, eveningKind, id);
  return { series: await seriesToOrganise(scope, date.seriesId), date };
}

/** Also on the night, when a court is wet or comes free. The next round is drawn for these. */
export async function setCourts(scope: MemberScope, id: string, given: Courts): Promise<void> {
  const { sport } = await readForAction(scope, id, 'addPlayer');
  const courts = countCourts(given);
  if ((await courtsAmong(scope, sport, courts.courtIds)).length < courts.courtIds.length)
    throw notFound();
  const { series, date: before } = await dateToOrganise(scope, id);
  await changeDates(scope, eveningKind, series, [{ before, columns: courts }]);
}
