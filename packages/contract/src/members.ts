import { entryFilters } from '@clubmatch/domain/entry-filters';
import { genders } from '@clubmatch/domain/genders';
import { MAX_NAME_LENGTH, PHOTO, selfLevels } from '@clubmatch/domain/joining';
import {
  LIST_RATINGS,
  type ListRatings as Ratings,
  readFederationRating,
} from '@clubmatch/domain/known-levels';
import { isReadableName, posesAsLabel } from '@clubmatch/domain/names';
import { sports } from '@clubmatch/domain/sports';
import { type } from 'arktype';
import {
  ById,
  ClubDate,
  ClubTime,
  Email,
  FederationNo,
  Language,
  NextCursor,
  Paging,
  Person,
  Sport,
  optional,
  text,
} from './fields';
import { adminRoute, madeFrom, memberRoute } from './route';
import { Consent } from './safety';

export const membersRefusals = {
  level_locked: 409,
  photo_unreadable: 400,
  number_listed: 409,
  born_in_future: 400,
  entry_has_history: 409,
  entry_inactive: 409,
  last_admin: 409,
} as const;

export const Me = type({
  id: 'string',
  /** Empty for an unconfirmed member who has yet to choose one. */
  name: 'string',
  photoId: 'string | null',
  /** Until then they see no clubmate, and nobody sees them. */
  confirmed: 'boolean',
  isAdmin: 'boolean',
  language: Language,
  /** Empty until the profile has been set up. */
  sports: type({ sport: Sport, selfLevel: 'number' }).array(),
  club: {
    id: 'string',
    name: 'string',
    contactEmail: 'string | null',
    bookingUrl: 'string | null',
    /** Those that it has courts for. Left out while it has no courts, which leaves every sport open. */
    'sports?': Sport.array(),
    /** The club's clock at the time of the reply, from which the app knows "today". */
    now: ClubTime,
  },
});
export type Me = typeof Me.infer;

const DisplayName = text(MAX_NAME_LENGTH)
  .to(type.string.narrow(isReadableName).configure({ problem: 'unreadable_name' }))
  .to(type.string.narrow((name) => !posesAsLabel(name)).configure({ problem: 'reserved_name' }));

/** Somebody without an account. Without a level, they get that of the member who brings them. */
export const Guest = type({ name: DisplayName, 'level?': type.enumerated(...selfLevels) });
export type Guest = typeof Guest.infer;

const ClubmateSearch = Paging.merge({ 'search?': text(MAX_NAME_LENGTH, 0), 'sport?': Sport });
export type ClubmateSearch = typeof ClubmateSearch.infer;

const ClubmatePage = type({
  member: Person,
  favourite: 'boolean',
  canMessage: 'boolean',
  /** Whether they can be given a seat in a game. */
  canName: 'boolean',
  /** Those that both play. */
  sports: type({
    sport: Sport,
    canFormDuo: 'boolean',
    /** Their duo, if the member's own can challenge it. */
    rivalDuo: type({ id: 'string', partner: Person }).or('null'),
  }).array(),
});
export type ClubmatePage = typeof ClubmatePage.infer;

export const Gender = type.enumerated(...genders);

/** The speelsterkte or rating that the club's list has for a member, by sport and format. */
export const ListRatings = type(
  Object.fromEntries(LIST_RATINGS.map((field) => [`${field}?`, 'number'])),
).as<Ratings>();

/** A speelsterkte or rating, as a number or as typed. Null or an empty text means none. */
const FederationRating = type('number | string <= 20 | null').pipe((given, context) => {
  const typed = String(given ?? '').trim();
  return typed ? (readFederationRating(typed) ?? context.error('a rating from 1 to 9')) : null;
});

export const ProfileForm = type({
  name: DisplayName,
  'gender?': Gender.or('null'),
  sports: type({
    sport: Sport,
    selfLevel: type.enumerated(...selfLevels),
    /** With either of these, the level starts from it and not from `selfLevel`. */
    'singlesRating?': FederationRating,
    'doublesRating?': FederationRating,
  })
    .array()
    .atLeastLength(1)
    .atMostLength(sports.length)
    .narrow((chosen) => new Set(chosen.map(({ sport }) => sport)).size === chosen.length),
});
export type ProfileForm = typeof ProfileForm.infer;

const PHOTO_IN_BASE64 = Math.ceil(PHOTO.maxBytes / 3) * 4;

export const EntryForm = type({
  federationNo: FederationNo,
  fullName: text(MAX_NAME_LENGTH),
  email: optional(Email),
  birthDate: optional(type('string.trim').to(ClubDate)),
});
export type EntryForm = typeof EntryForm.infer;

/** A line of the club's member list, as its admins see it. */
export const Entry = type({
  federationNo: 'string',
  fullName: 'string',
  email: 'string | null',
  birthDate: 'string | null',
  active: 'boolean',
  /** From an imported end date. The entry becomes inactive after this day. */
  lastDay: 'string | null',
  isAdmin: 'boolean',
  suspended: 'boolean',
  gender: Gender.or('null'),
  ratings: ListRatings,
  needsCode: 'boolean',
  /** Null until somebody has registered with the number. */
  claim: type({
    person: Person,
    at: ClubTime,
    withCode: 'boolean',
    confirmed: 'boolean',
    /** Null for an adult. */
    consent: Consent.or('null'),
  }).or('null'),
});
export type Entry = typeof Entry.infer;

const EntrySearch = Paging.merge({
  'search?': text(MAX_NAME_LENGTH, 0),
  'filter?': type.enumerated(...entryFilters),
});
export type EntrySearch = typeof EntrySearch.infer;

const ByNumber = type({ federationNo: FederationNo });
const ENTRY = '/admin/members/{federationNo}';

export const members = {
  me: memberRoute('GET', '/me', 'The signed-in member and their club')
    .meta(madeFrom('profile', 'club', 'courtList'))
    .output(Me),
  levels: memberRoute('GET', '/me/levels', 'Starting levels, of dropped sports too, and gender')
    .meta(madeFrom('profile'))
    .output(
      type({
        items: type({
          sport: Sport,
          selfLevel: 'number',
          singlesRating: 'number | null',
          doublesRating: 'number | null',
          locked: 'boolean',
        }).array(),
        listed: ListRatings,
        gender: Gender.or('null'),
      }),
    ),
  saveProfile: memberRoute('PUT', '/me', 'Set the name, the sports and their levels').input(
    ProfileForm,
  ),
  setLanguage: memberRoute('PUT', '/me/language', 'Choose the language of notifications').input(
    type({ language: Language }),
  ),
  setPhoto: memberRoute('PUT', '/me/photo', 'Set the profile photo, given in base64')
    .meta({ access: 'member', maxBodyBytes: PHOTO_IN_BASE64 + 1024 })
    .input(type({ content: type.string.atMostLength(PHOTO_IN_BASE64) })),
  removePhoto: memberRoute('DELETE', '/me/photo', 'Remove the profile photo'),
  photo: memberRoute('GET', '/photos/{id}', "A clubmate's photo: a JPEG in base64")
    .meta(madeFrom())
    .input(ById)
    .output(type({ jpeg: 'string' })),
  clubmates: memberRoute('GET', '/clubmates', 'Clubmates to choose from, favourites first')
    .meta(madeFrom('reach', 'freeTime', 'plans', 'profile'))
    .input(ClubmateSearch)
    .output(type({ items: Person.merge({ favourite: 'boolean' }).array(), next: NextCursor })),
  clubmate: memberRoute('GET', '/clubmates/{id}', 'What the member can do with one clubmate')
    .meta(madeFrom('reach', 'freeTime', 'plans', 'profile'))
    .input(ById)
    .output(ClubmatePage),
  setFavourite: memberRoute(
    'PUT',
    '/clubmates/{id}/favourite',
    'Mark a clubmate as a favourite, or not',
  ).input(ById.merge({ favourite: 'boolean' })),

  list: adminRoute('GET', '/admin/members', 'The member list, by name')
    .meta(madeFrom('admin'))
    .input(EntrySearch)
    .output(type({ items: Entry.array(), next: NextCursor })),
  entry: adminRoute('GET', ENTRY, 'One entry of the list')
    .meta(madeFrom('admin'))
    .input(ByNumber)
    .output(Entry),
  add: adminRoute('POST', '/admin/members', 'Add an entry').input(EntryForm),
  edit: adminRoute('PUT', ENTRY, 'Change an entry').input(EntryForm),
  remove: adminRoute('DELETE', ENTRY, 'Remove an entry that was never claimed').input(ByNumber),
  setAdmin: adminRoute('PUT', `${ENTRY}/admin`, 'Appoint an admin, or end that role').input(
    ByNumber.merge({ isAdmin: 'boolean' }),
  ),
  setActive: adminRoute('PUT', `${ENTRY}/active`, 'Deactivate or reactivate a member').input(
    ByNumber.merge({ active: 'boolean' }),
  ),
  release: adminRoute(
    'DELETE',
    '/admin/claims/{id}',
    'End this membership, so that its number can be claimed again',
  ).input(ById),
};
