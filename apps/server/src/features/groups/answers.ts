/** A regular's answer for a date: their own word, or else their holidays, other plans and default. */
import type { GroupAnswer } from '@clubmatch/domain/groups';
import { type Expression, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { timesOverlap } from '../../platform/times';
import { setSeatsInGames } from '../games/game';
import { settleGamesAround } from '../games/seating';
import { isOccupied } from '../matches/occupied';
import { isActive } from './group';

export interface AnswerRow {
  dateId: string;
  startsAt: Date;
  endsAt: Date;
  memberId: string;
  isRegular: boolean;
  answer: Exclude<GroupAnswer, 'playing' | 'sittingOut'>;
  away: boolean;
  occupied: boolean;
  seated: boolean;
}

/** For all joined members, reserves too. `which` picks rows by `date` and `group_member`. */
export async function readAnswers({ db, zone }: ClubScope, which: Expression<boolean>) {
  const occupied = isOccupied(sql`group_member.member_id`, {
    kind: 'seat',
    startsAt: sql`date.starts_at`,
    endsAt: sql`date.ends_at`,
    planId: sql`date.id`,
  });
  const { rows } = await sql<AnswerRow>`
    select date.id as date_id, date.starts_at, date.ends_at, group_member.member_id,
      role = 'regular' as is_regular, away, occupied,
      coalesce((select state = 'in' from game_seat
        where game_id = date.id and member_id = group_member.member_id), false) as seated,
      case when not is_in then 'out'
           when away and despite_holiday is not true then 'away'
           when occupied then 'elsewhere'
           when role = 'regular' and coalesce(is_in, in_by_default) then 'in'
           else 'unanswered' end as answer
    from game date
    join group_member on group_member.series_id = date.series_id and state = 'joined'
    left join group_answer said on (said.game_id, said.member_id) = (date.id, group_member.member_id)
    cross join lateral (select timezone(${zone}, date.starts_at) as begins offset 0) wall
    cross join lateral (select ${occupied} as occupied, exists (
      select from availability_exception holiday
      where holiday.member_id = group_member.member_id and not available
        and coalesce(holiday.sport, date.sport) = date.sport
        and begins::date between first_date and last_date
        and begins::date + from_minute * interval '1 minute' < begins + (date.ends_at - date.starts_at)
        and begins::date + to_minute * interval '1 minute' > begins) as away offset 0) plans
    where ${which} and ${isActive}
    order by date.starts_at, turn`.execute(db);
  return rows;
}

export const ofDates = (dates: { id: string }[]) =>
  sql<boolean>`date.id = any (${dates.map(({ id }) => id)}::uuid[])`;

export const ofMembers = (memberIds: string[]) =>
  sql<boolean>`group_member.member_id = any (${memberIds}::uuid[])`;

/** Until a date's deadline, exactly those who are in have a seat in it, however many they are. */
export async function applyAnswers(scope: ClubScope, which: Expression<boolean>): Promise<void> {
  const rows = await readAnswers(
    scope,
    sql`${which} and date.status = 'open' and date.ends_at > ${scope.now}`,
  );
  const leaving = rows.filter(({ answer, seated }) => seated && answer !== 'in');
  const coming: AnswerRow[] = [];
  for (const row of rows.filter(({ answer, seated }) => !seated && answer === 'in'))
    // Two of a member's groups may play at the same time. The first one gets them.
    if (!coming.some((taken) => taken.memberId === row.memberId && timesOverlap(taken, row)))
      coming.push(row);

  const seatOf = ({ dateId, memberId }: AnswerRow) => ({ gameId: dateId, memberId });
  await setSeatsInGames(scope, leaving.map(seatOf), 'out');
  await setSeatsInGames(scope, coming.map(seatOf), 'in');
  await settleGamesAround(
    scope,
    coming.map((row) => ({ ...row, id: row.dateId })),
    coming.map(({ memberId }) => memberId),
  );
}
