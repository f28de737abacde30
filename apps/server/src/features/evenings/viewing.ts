import type { Evening, EveningPage } from '@clubmatch/contract/evenings';
import { DAY } from '@clubmatch/domain/dates';
import { NEUTRAL_NAME } from '@clubmatch/domain/names';
import type { Sport } from '@clubmatch/domain/sports';
import { playersIn } from '@clubmatch/domain/teams';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { openActions } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { toMoment } from '../../platform/times';
import { withinReach } from '../members/reach';
import { isOnRanking } from '../ratings/off-ranking';
import {
  type VisibleEvening,
  barredFrom,
  eveningRefusals,
  scoreRefusal,
  statusOf,
  visibleEvenings,
} from './actions';
import { screenPathOf } from './clubhouse';
import { courtsAmong } from './evening';
import { type Night, isThere, pairingsIn, partnerOf, readNight, standingsOf } from './night';
import { organisesEvenings } from './organisers';
import { planFrom } from './planning';

const describe = (scope: MemberScope, evening: VisibleEvening, night?: Night): Evening => ({
  ...evening,
  ...toMoment(scope.zone, evening),
  status: statusOf(evening, scope.now),
  barred: barredFrom(evening),
  actions: openActions(eveningRefusals(scope, evening, night)),
});

/** Whoever stays out of the Ranking and the Feed shows their scores only to those who were there. */
async function keptFromOnlookers({ db }: MemberScope, evening: VisibleEvening, ids: string[]) {
  if (evening.organises || isThere(evening.mine) || evening.mine === 'left') return [];
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${ids}::uuid[]) player (id) where not ${isOnRanking('player.id')}`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

/**
 * The night without those whom the member may not meet. An organiser has to place everybody, so
 * they stay in for an organiser, under a neutral name. Only an admin knows every junior by name.
 */
async function describeNight(scope: MemberScope, evening: VisibleEvening, night: Night) {
  const { memberId, language, zone, isAdmin } = scope;
  const reached = await withinReach(
    scope,
    night.players.map(({ person }) => person.id),
  );
  const metOnCourt = pairingsIn(night.rounds)
    .map(playersIn)
    .filter((ids) => ids.includes(memberId))
    .flat();
  const isShown = (id: string) => evening.organises || reached.includes(id);
  const unpublished = await keptFromOnlookers(scope, evening, reached);
  const isPublished = (id: string) => !unpublished.includes(id);
  const neutral = { name: NEUTRAL_NAME[language], photoId: null };

  return {
    players: night.players
      .filter(({ person }) => isShown(person.id) || metOnCourt.includes(person.id))
      .map((player) => {
        const { person, state, asksFor } = player;
        const partnerId = partnerOf(night.players, player);
        const isConcerned = evening.organises || [person.id, asksFor].includes(memberId);
        return {
          person: isAdmin || reached.includes(person.id) ? person : { ...person, ...neutral },
          state,
          partnerId: partnerId && isShown(partnerId) ? partnerId : null,
          asksForId: asksFor && isConcerned && isShown(asksFor) ? asksFor : null,
        };
      }),
    rounds: night.rounds.map((round) => ({
      ...round,
      endsAt: round.endsAt && toClubIso(zone, Date.parse(round.endsAt)),
      sittingOut: round.sittingOut.filter(isShown),
      pairings: round.pairings
        .filter((each) => playersIn(each).every(isShown) || playersIn(each).includes(memberId))
        .map((pairing) => ({
          ...pairing,
          score: playersIn(pairing).every(isPublished) ? pairing.score : null,
          mayScore: !scoreRefusal(scope, evening, pairing),
        })),
    })),
    standings: standingsOf(evening.style, night.rounds).filter(
      ({ id }) => isShown(id) && isPublished(id),
    ),
  };
}

const notEnded = ({ now }: MemberScope) =>
  sql<boolean>`game.ends_at > ${now} and closed_at is null`;

/** The id of a series stands for its next date, or else its last. */
async function readByEitherId(scope: MemberScope, id: string) {
  const isNext = sql`(game.status = 'open' and ${notEnded(scope)})`;
  return visibleEvenings(scope)
    .where(
      sql<boolean>`game.id = (select coalesce((
        select game_id from evening join game on game.id = game_id where evening.series_id = ${id}
        order by ${isNext} desc, abs(extract(epoch from game.starts_at - ${scope.now})) limit 1), ${id}))`,
    )
    .executeTakeFirstOrThrow(notFound);
}

export async function viewEvening(scope: MemberScope, id: string): Promise<EveningPage> {
  const { services, language } = scope;
  const evening = await readByEitherId(scope, id);
  const night = await readNight(scope, evening.id);
  const otherDates = await visibleEvenings(scope)
    .where('evening.seriesId', '=', evening.seriesId)
    .where('game.id', '<>', evening.id)
    .where(notEnded(scope))
    .orderBy('game.startsAt')
    .execute();
  const { chatMember } = await scope.db
    .selectNoFrom(
      sql<boolean>`exists (select from participant
        where thread_id = ${evening.threadId} and member_id = ${scope.memberId})`.as('chatMember'),
    )
    .executeTakeFirstOrThrow();
  const courts = await courtsAmong(scope, evening.sport, evening.courtIds);
  const runsNight = evening.organises && statusOf(evening, scope.now) === 'open';
  return {
    ...describe(scope, evening, night),
    ...(await describeNight(scope, evening, night)),
    pointsTotal: evening.pointsTotal,
    roundMinutes: evening.roundMinutes,
    courts: courts.length || evening.courts,
    courtIds: courts.map((court) => court.id),
    courtNames: courts.map((court) => court.name),
    seriesState: evening.seriesState,
    plan: evening.organises ? await planFrom(scope, evening) : null,
    threadId: chatMember ? evening.threadId : null,
    link: `${services.settings.publicUrl}/evening/${evening.id}`,
    screenPath: runsNight ? screenPathOf(evening, language) : null,
    otherDates: otherDates
      .filter(({ seriesDate, paused }) => seriesDate !== null && !paused)
      .map((date) => describe(scope, date)),
  };
}

/** The next date of each series, soonest first. */
export async function listEvenings(scope: MemberScope, { sport }: { sport?: Sport }) {
  const next = await visibleEvenings(scope)
    .where(
      sql<boolean>`game.id = any (array(
        select distinct on (game.series_id) game.id from game join evening on game_id = game.id
        where game.status = 'open' and ${notEnded(scope)} order by game.series_id, game.starts_at))`,
    )
    .where(sql<boolean>`game.sport = coalesce(${sport ?? null}, game.sport)`)
    .orderBy('game.startsAt')
    .execute();
  const mayPlan = await organisesEvenings(scope);
  const paused = scope.db
    .selectFrom('series')
    .select(['id', 'name'])
    .where('kind', '=', 'evening')
    .where('state', '=', 'paused')
    .orderBy('name');
  const items = next.map((evening) => describe(scope, evening));
  return { items, mayPlan, paused: mayPlan ? await paused.execute() : [] };
}

/**
 * For the Agenda: those in which the member has a place or waits for one, and tonight's for an
 * organiser.
 */
export async function ownEvenings(scope: MemberScope): Promise<Evening[]> {
  const { now } = scope;
  const rows = await visibleEvenings(scope)
    .where(sql<boolean>`game.status = 'open' and game.ends_at > ${new Date(+now - DAY)}`)
    .where(
      sql<boolean>`(game.starts_at < ${new Date(+now + DAY)} or game.id = any (array(
        select game_id from game_seat where member_id = ${scope.memberId} and state in ('in', 'waiting'))))`,
    )
    .orderBy('game.startsAt')
    .execute();
  return rows
    .filter(({ mine, organises }) => organises || (mine && mine !== 'left'))
    .map((evening) => describe(scope, evening))
    .filter(({ status }) => status !== 'closed');
}
