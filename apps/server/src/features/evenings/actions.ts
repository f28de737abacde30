/** What a member may do with an evening. Replies list the open actions, and routes require them. */
import type { Evening, EveningAction } from '@clubmatch/contract/evenings';
import { MAX_ROUNDS, eveningClosesAt, eveningOpensAt } from '@clubmatch/domain/evenings';
import { MAX_WAITING, inRange } from '@clubmatch/domain/games';
import { type Gender, isFor } from '@clubmatch/domain/genders';
import { playersIn } from '@clubmatch/domain/teams';
import { wallTime } from '@clubmatch/domain/zone';
import { type InferResult, sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { type Refusals, requireOpen } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { isOccupied } from '../matches/occupied';
import { type EveningRow, selectEvenings } from './evening';
import { type Night, type StoredPairing, isThere, playerState } from './night';
import { organises } from './organisers';

/** With what the member has to do with each. */
export function visibleEvenings(scope: MemberScope) {
  const { memberId, zone, now } = scope;
  return selectEvenings(scope).select([
    organises(scope).as('organises'),
    sql<Evening['mine']>`(
      select ${playerState} from game_seat seat left join attendance using (game_id, member_id)
      where seat.game_id = game.id and member_id = ${memberId})`.as('mine'),
    sql<number | null>`(select level from rating
      where holder_id = ${memberId} and rating.sport = game.sport and ranking = 'doubles'
        and listed_as is not null)`.as('ownLevel'),
    sql<{ gender: Gender | null; circles: number }>`(
      select json_build_object('gender', member.gender,
        'circles', circles_of(birth_date, consent, ${wallTime(zone, now).date}))
      from member join list_entry using (federation_no) where member.id = ${memberId})`.as('self'),
    isOccupied(memberId, {
      kind: 'seat',
      startsAt: sql`game.starts_at`,
      endsAt: sql`game.ends_at`,
      planId: sql`game.id`,
    }).as('busy'),
  ]);
}

export type VisibleEvening = InferResult<ReturnType<typeof visibleEvenings>>[number];

export const readVisibleEvening = (scope: MemberScope, id: string) =>
  visibleEvenings(scope).where('game.id', '=', id).executeTakeFirstOrThrow(notFound);

export function statusOf(evening: EveningRow, now: Date): Evening['status'] {
  if (evening.isOff) return 'cancelled';
  if (evening.closedAt || +now >= eveningClosesAt(+evening.endsAt)) return 'closed';
  return +now >= eveningOpensAt(+evening.startsAt) ? 'open' : 'coming';
}

/** A mixed evening is for everybody, since its teams are mixed only as far as numbers allow. */
export const suitsGender = ({ category }: EveningRow, gender: Gender | null) =>
  category === 'mixed' || isFor(category, gender);

/** Why the member cannot sign up. An organiser can still add them, unless they are busy. */
export function barredFrom(evening: VisibleEvening): Evening['barred'] {
  const { ownLevel, self, mine } = evening;
  if (self.circles === 0) return 'consent';
  if (ownLevel === null) return 'sport';
  if (evening.busy) return 'busy';
  if (mine) return null;
  if (!suitsGender(evening, self.gender)) return self.gender ? 'gender' : 'noGender';
  return inRange(ownLevel, evening) ? null : 'level';
}

/** Without the night, what depends on its rounds is not offered. */
export function eveningRefusals(
  { now }: MemberScope,
  evening: VisibleEvening,
  night?: Night,
): Refusals<EveningAction> {
  const { mine, signedUp, places, waiting } = evening;
  const status = statusOf(evening, now);
  const over = (status === 'closed' || status === 'cancelled') && 'evening_over';
  const notOpen = over || (status === 'coming' && 'evening_not_open');
  const barred = barredFrom(evening);
  const isFull = signedUp >= places;
  const cannotTakePart =
    over ||
    (now >= evening.endsAt && 'evening_over') ||
    (barred === 'busy' && 'you_are_busy') ||
    (barred !== null && 'evening_not_for_you');
  const hasPlace = mine !== null && mine !== 'left';

  const notOrganiser = !evening.organises && 'organisers_only';
  const notRunning = notOrganiser || notOpen;
  const begun = notOrganiser || ((now >= evening.startsAt || evening.round > 0) && 'date_closed');
  const isSkipped = evening.isOff && evening.seriesDate && evening.seriesState === 'running';
  const latest = night?.rounds.at(-1);
  const noRound = notRunning || (!latest && 'round_changed');
  const scored = latest?.pairings.map(({ score }) => score !== null) ?? [];
  const ready = night?.players.filter(({ state }) => state === 'present').length ?? 0;

  return {
    join: cannotTakePart || (hasPlace && 'not_found') || (isFull && 'evening_full'),
    wait:
      cannotTakePart ||
      ((hasPlace || !isFull) && 'not_found') ||
      (waiting >= MAX_WAITING && 'waiting_list_full'),
    leave: over || (!hasPlace && 'not_found'),
    checkIn:
      notOpen ||
      (isThere(mine) && 'not_found') ||
      (mine !== 'signedUp' && (cannotTakePart || (isFull && 'evening_full'))),
    follow: barred === 'consent' && 'evening_not_for_you',

    organise: notOrganiser,
    addPlayer: notOrganiser || over,
    move: over || begun,
    skip: over || begun,
    restore: begun || (!isSkipped && 'date_closed'),
    runNight: notRunning,
    draw:
      notRunning ||
      (evening.round >= MAX_ROUNDS && 'too_many_rounds') ||
      (ready < (evening.singles ? 2 : 4) && 'too_few_players'),
    redraw: noRound || (scored.includes(true) && 'round_has_scores'),
    swap: noRound || (!scored.includes(false) && 'round_has_scores'),
    restartClock: noRound || (evening.roundMinutes === null && 'not_found'),
    close: notRunning || (!begun && 'evening_not_open'),
  };
}

export async function readForAction(scope: MemberScope, id: string, action: EveningAction) {
  const evening = await readVisibleEvening(scope, id);
  requireOpen(eveningRefusals(scope, evening), action);
  return evening;
}

/**
 * Any player on a court enters its score, until an organiser has had the last word or the evening
 * closes.
 */
export function scoreRefusal(scope: MemberScope, evening: VisibleEvening, pairing: StoredPairing) {
  const status = statusOf(evening, scope.now);
  if (evening.organises && status !== 'cancelled') return false;
  if (status !== 'open') return 'evening_over';
  if (!playersIn(pairing).includes(scope.memberId)) return 'organisers_only';
  return pairing.setByOrganiser && 'score_set_by_organiser';
}
