import { isRepeat } from '../../platform/client-ids';
import { forMember, forSlowWork } from '../../platform/http/implement';
import { moveDate, restoreDate, skipDate } from '../series/dates';
import { setSeriesState } from '../series/planning';
import { readForAction, readVisibleEvening } from './actions';
import {
  attend,
  checkInGuest,
  joinEvening,
  leaveEvening,
  setFollowing,
  stayTogether,
} from './attending';
import { drawNextRound, restartClock, swapPlayers } from './drawing';
import { listOrganisers, setEveningOrganiser } from './organisers';
import { changePlan, dateToOrganise, planEvening, seriesToOrganise, setCourts } from './planning';
import { playedEvenings, setKudos } from './played';
import { closeEvening, enterScore } from './scoring';
import { eveningKind } from './timeline';
import { listEvenings, viewEvening } from './viewing';

const { evenings, rounds } = forMember;

export const eveningsRoutes = {
  list: evenings.list.handler(({ context, input }) => listEvenings(context.scope, input)),
  get: evenings.get.handler(({ context, input }) => viewEvening(context.scope, input.id)),
  join: evenings.join.handler(async ({ context, input }) => ({
    state: await joinEvening(context.scope, input.id, input.memberId),
  })),
  leave: evenings.leave.handler(({ context, input }) =>
    leaveEvening(context.scope, input.id, input.memberId),
  ),
  follow: evenings.follow.handler(({ context, input }) =>
    setFollowing(context.scope, input.id, input.follows),
  ),
  played: evenings.played.handler(({ context, input }) =>
    playedEvenings(context.scope, input.cursor),
  ),
  setKudos: evenings.setKudos.handler(({ context, input }) =>
    setKudos(context.scope, input.id, input.given),
  ),

  plan: evenings.plan.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await planEvening(scope, input);
  }),
  changePlan: evenings.changePlan.handler(({ context, input }) => changePlan(context.scope, input)),
  setState: evenings.setState.handler(async ({ context: { scope }, input }) =>
    setSeriesState(scope, eveningKind, await seriesToOrganise(scope, input.id), input.state),
  ),
  setSkipped: evenings.setSkipped.handler(async ({ context: { scope }, input }) => {
    const { isOff } = await readForAction(scope, input.id, 'organise');
    if (isOff === input.skipped) return;
    await readForAction(scope, input.id, input.skipped ? 'skip' : 'restore');
    const { series, date } = await dateToOrganise(scope, input.id);
    await (input.skipped ? skipDate : restoreDate)(scope, eveningKind, series, date);
  }),
  move: evenings.move.handler(async ({ context: { scope }, input }) => {
    await readForAction(scope, input.id, 'move');
    const { series, date } = await dateToOrganise(scope, input.id);
    await moveDate(scope, eveningKind, series, date, input);
  }),
  setCourts: evenings.setCourts.handler(({ context, input }) =>
    setCourts(context.scope, input.id, input),
  ),

  organisers: evenings.organisers.handler(async ({ context }) => ({
    items: await listOrganisers(context.scope),
  })),
  setOrganiser: evenings.setOrganiser.handler(({ context, input }) =>
    setEveningOrganiser(context.scope, input.id, input.organises),
  ),
};

export const roundsRoutes = {
  attend: rounds.attend.handler(({ context, input }) => attend(context.scope, input)),
  addGuest: rounds.addGuest.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.entryId, input)))
      await checkInGuest(scope, input.id, input.guest);
  }),
  stayTogether: rounds.stayTogether.handler(({ context, input }) =>
    stayTogether(context.scope, input),
  ),
  draw: forSlowWork.rounds.draw.handler(({ context, input }) =>
    drawNextRound(context.transact, input),
  ),
  swap: rounds.swap.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.entryId, input))) await swapPlayers(scope, input);
  }),
  restartClock: rounds.restartClock.handler(({ context, input }) =>
    restartClock(context.scope, input),
  ),
  score: rounds.score.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.entryId, input))) await enterScore(scope, input);
  }),
  close: rounds.close.handler(async ({ context: { scope }, input }) => {
    const { closedAt, organises } = await readVisibleEvening(scope, input.id);
    if (closedAt && organises) return;
    await closeEvening(scope, await readForAction(scope, input.id, 'close'));
  }),
};
