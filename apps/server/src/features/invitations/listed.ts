/** Who on the club's list can be invited. The conditions are for a query on `list_entry as entry`. */
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

/** Somebody who deleted their account has chosen to stay away, unless the number was released. */
export const hasNotJoined = sql<boolean>`(entry.active and not entry.suspended and not exists (
  select from member where member.federation_no = entry.federation_no and confirmed
    and (ended_at is null or not entry.released)))`;

export const isAdult = ({ zone, now }: ClubScope) =>
  sql<boolean>`(circles_of(entry.birth_date, null, ${wallTime(zone, now).date}) = 1)`;

/** The same hash as `addressHash` gives. */
export const entryAddress = sql<Buffer>`sha256(convert_to(lower(entry.email), 'utf8'))`;

export const saidNeverAgain = sql<boolean>`exists (
  select from invitation_stop stop where stop.address = ${entryAddress})`;

/** Those whom a personal link can register. */
export const selectListed = (scope: ClubScope) =>
  scope.db
    .selectFrom('listEntry as entry')
    .select(['entry.federationNo', 'entry.fullName', sql<string>`lower(entry.email)`.as('email')])
    .where(hasNotJoined)
    .where(isAdult(scope))
    .where('entry.email', 'is not', null)
    .where(sql<boolean>`(select affiliated from club)`);

/** Those who may also be mailed. */
export const selectInvitable = (scope: ClubScope) =>
  selectListed(scope).where(sql<boolean>`not ${saidNeverAgain}`);

export const readSetting = ({ db }: ClubScope) =>
  db
    .selectFrom('club')
    .leftJoin('invitationSetting as setting', 'setting.clubId', 'club.id')
    .select(['club.name as clubName', 'membersMayInvite'])
    .select((eb) => [
      eb.fn.coalesce('language', eb.val('nl' as const)).as('language'),
      eb.fn.coalesce('note', eb.val('')).as('note'),
    ])
    .executeTakeFirstOrThrow();
