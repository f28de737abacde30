import type { Announcement, AnnouncementForm } from '@clubmatch/contract/announcements';
import { MAX_PINNED, MAX_PINNED_DAYS } from '@clubmatch/domain/announcements';
import { DAY, addDays } from '@clubmatch/domain/dates';
import { toClubIso, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { defineThrottle } from '../../platform/throttle';
import { logAdminAction } from '../clubs/admin-log';
import { notify } from '../notifications/notices';
import { announced } from './notices';

/** Each one reaches every phone or mailbox of the club. */
const postsOfClub = defineThrottle('announcements of', { tries: 20, per: DAY });

const playsSport = (memberId: unknown, sport: unknown) => sql<boolean>`(
  ${sport}::text is null or exists (
    select from sport_profile played where member_id = ${memberId} and played.sport = ${sport} and playing))`;

export async function listPinned(scope: MemberScope): Promise<Announcement[]> {
  const { db, zone, now, memberId, isAdmin } = scope;
  const rows = await db
    .selectFrom('announcement')
    .selectAll()
    .where('pinnedUntil', '>=', wallTime(zone, now).date)
    .$if(!isAdmin, (query) => query.where(playsSport(memberId, sql`announcement.sport`)))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ createdAt, ...row }) => ({ ...row, postedAt: toClubIso(zone, createdAt) }));
}

export async function postAnnouncement(
  scope: MemberScope,
  form: AnnouncementForm & { id: string },
) {
  const { db, zone, now, clubId } = scope;
  const { id, sport, text, pinnedUntil } = form;
  const today = wallTime(zone, now).date;
  if (pinnedUntil < today || pinnedUntil > addDays(today, MAX_PINNED_DAYS))
    throw new Refusal('pin_date_invalid', { values: { days: MAX_PINNED_DAYS } });
  if ((await listPinned(scope)).length >= MAX_PINNED)
    throw new Refusal('too_many_pinned', { values: { limit: MAX_PINNED } });
  await postsOfClub.count(scope, clubId);

  await db
    .insertInto('announcement')
    .values({ id, sport, text, pinnedUntil, createdAt: now })
    .execute()
    .catch(refuseOn({ announcement_pkey: 'id_already_used' }));
  const readers = await db
    .selectFrom('activeMember')
    .select(sql<string>`id`.as('id'))
    .where(playsSport(sql`active_member.id`, sport))
    .execute();
  const to = readers.map((reader) => reader.id);
  notify(scope, announced, { to, subject: { kind: 'announcement', id }, values: { sport } });
  await logAdminAction(scope, 'announcement_posted', pinnedUntil);
}

/** It leaves every inbox too, and what was not yet pushed or mailed never is. */
export async function removeAnnouncement(scope: MemberScope, id: string): Promise<void> {
  const { db } = scope;
  const { pinnedUntil } = await db
    .deleteFrom('announcement')
    .where('id', '=', id)
    .returning('pinnedUntil')
    .executeTakeFirstOrThrow(notFound);
  await db
    .deleteFrom('notice')
    .where('subjectId', '=', id)
    .where('type', '=', announced.name)
    .execute();
  await logAdminAction(scope, 'announcement_removed', pinnedUntil);
}
