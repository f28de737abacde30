import { MAX_ANNOUNCEMENT } from '@clubmatch/domain/announcements';
import { type } from 'arktype';
import { ById, ClubDate, ClubTime, Sport, text } from './fields';
import { adminRoute, madeFrom, memberRoute } from './route';

export const announcementsRefusals = { pin_date_invalid: 400, too_many_pinned: 409 } as const;

export const AnnouncementForm = type({
  text: text(MAX_ANNOUNCEMENT),
  /** Null for the whole club. */
  sport: Sport.or('null'),
  pinnedUntil: ClubDate,
});
export type AnnouncementForm = typeof AnnouncementForm.infer;

const Announcement = type({
  id: 'string',
  text: 'string',
  sport: Sport.or('null'),
  pinnedUntil: 'string',
  postedAt: ClubTime,
});
export type Announcement = typeof Announcement.infer;

export const announcements = {
  pinned: memberRoute(
    'GET',
    '/announcements',
    "What is pinned for the club and the member's sports, or for an admin all of it",
  )
    .meta(madeFrom('announcements', 'profile'))
    .output(type({ items: Announcement.array() })),
  post: adminRoute(
    'POST',
    '/admin/announcements',
    'Pin an announcement, and tell members; the same id has one effect',
  ).input(AnnouncementForm.merge(ById)),
  remove: adminRoute('DELETE', '/admin/announcements/{id}', 'Take one down').input(ById),
};
