import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { type } from 'arktype';
import { BookingPlace } from './courts';
import { ClubTime, Email, Id, NextCursor, Paging, Person, optional, text } from './fields';
import { LoggedImport } from './import-history';
import { adminRoute, madeFrom, publicRoute } from './route';

export const clubsRefusals = { unknown_time_zone: 400, no_public_url: 409 } as const;

const Name = text(MAX_NAME_LENGTH);

export const InterestForm = type({ clubName: Name, city: Name, email: Email });

/** People leave out the https:// when they type an address. */
const WebAddress = type('string <= 2000')
  .pipe((typed) => typed.trim().replace(/^(?:(https?):\/\/)?/i, withScheme))
  .to(
    type(/^https?:\/\/[\w-]+(?:\.[\w-]+)+(?::\d+)?(?:[/?#][!-~]*)?$/)
      .as<string>()
      .configure({ problem: 'web_address' }),
  );

function withScheme(_: string, scheme = 'https') {
  return `${scheme.toLowerCase()}://`;
}

export const ClubForm = type({
  name: Name,
  city: Name,
  zone: text(100),
  contactEmail: optional(Email),
  bookingUrl: optional(WebAddress),
});
export type ClubSettings = typeof ClubForm.infer;

export const adminActions = [
  'settings_changed',
  'member_added',
  'member_edited',
  'member_removed',
  'member_deactivated',
  'member_reactivated',
  'members_imported',
  'members_import_undone',
  'number_released',
  'code_issued',
  'member_confirmed',
  'invitation_renewed',
  'club_invited',
  'club_reminded',
  'inviting_cancelled',
  'inviting_by_name_on',
  'inviting_by_name_off',
  'announcement_posted',
  'announcement_removed',
  'admin_appointed',
  'admin_removed',
  'organiser_added',
  'organiser_removed',
  'court_saved',
  'court_removed',
  'booking_added',
  'booking_edited',
  'booking_removed',
  'booked_elsewhere',
  'booked_here',
  'bookings_vouched',
  'bookings_imported',
  'bookings_import_undone',
  'import_removed',
  'feed_set',
  'feed_mapped',
  'feed_confirmed_empty',
  'feed_removed',
  'result_voided',
  'result_upheld',
  'member_suspended',
  'member_reinstated',
  'report_closed',
  'reported_removed',
  'consent_nobody',
  'consent_juniors',
  'consent_everyone',
] as const;
export type AdminAction = (typeof adminActions)[number];

export const clubs = {
  registerInterest: publicRoute('POST', '/interest', 'Ask for a club to be affiliated').input(
    InterestForm.merge({ id: Id }),
  ),

  progress: adminRoute('GET', '/admin/progress', 'How far the club has been set up')
    .meta(madeFrom('admin', 'courtList'))
    .output(
      type({
        hasContact: 'boolean',
        hasBookings: 'boolean',
        /** Where courts are booked. Absent until an admin has said so. */
        'bookedAt?': BookingPlace,
        courts: 'number',
        listed: 'number',
        registered: 'number',
      }),
    ),
  invitation: adminRoute('GET', '/admin/invitation', 'The link and QR code for members')
    .meta(madeFrom('admin'))
    .output(type({ url: 'string', qrSvg: 'string' })),
  renewInvitation: adminRoute(
    'POST',
    '/admin/invitation',
    'Give the link a new secret. The old link confirms nobody any more',
  ),
  settings: adminRoute('GET', '/admin/settings', "The club's settings, and all time zones")
    .meta(madeFrom('admin'))
    .output(
      type({
        name: 'string',
        city: 'string',
        zone: 'string',
        contactEmail: 'string | null',
        bookingUrl: 'string | null',
        zones: 'string[]',
      }),
    ),
  saveSettings: adminRoute('PUT', '/admin/settings', "Change the club's settings").input(ClubForm),

  log: adminRoute('GET', '/admin/log', 'What admins did, newest first')
    .meta(madeFrom('admin'))
    .input(Paging)
    .output(
      type({
        items: type({
          id: 'number',
          at: ClubTime,
          /** Null for the operator. */
          admin: Person.or('null'),
          action: type.enumerated(...adminActions),
          details: 'string',
          imported: LoggedImport.or('null'),
        }).array(),
        next: NextCursor,
      }),
    ),
};
