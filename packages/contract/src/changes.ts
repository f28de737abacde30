/**
 * What replies are made from. A table names the things that it is part of (`announce_changes` in its
 * migration), and a read route names those that it reads (`madeFrom`).
 */
export const things = [
  /** Any reply may differ, as after a block or a change of time zone. Every route reads it. */
  'everything',
  /** Names and photos, about those members. Every route reads it. */
  'people',

  // These reach the whole club.
  /** The club's name and addresses. */
  'club',
  /** Who is a member, and whom a junior may meet. */
  'reach',
  /** Which members, duos and courts are free when, about a sport. */
  'freeTime',
  /** Which courts the club has. */
  'courtList',
  /** How many courts are free, about a date or a sport. */
  'courts',
  /** Games and their seats, about a sport. */
  'games',
  /** Standing groups as those outside them see them, about a sport. */
  'clubGroups',
  /** Club evenings, with their players and rounds, about a date or a court. */
  'evenings',
  /** The partner board, about a sport. */
  'posts',
  /** Confirmed results and who may see them, and kudos about a match. */
  'results',
  /** Ratings and levels, about a sport and their holder. */
  'ratings',
  /** What admins have pinned in the Feed. */
  'announcements',

  // These reach only the members whom they concern.
  /** A member's own settings, sports, levels and times. */
  'profile',
  /** A member's own challenges, matches, games, duos and results. */
  'plans',
  /** The seats, sports and blocks of the others in a member's matches, which open and close actions. */
  'fellowPlayers',
  /** The groups that a member is in, with their dates and answers. */
  'groups',
  /** A member's inbox. */
  'notices',
  /** The last message and the unread count of a member's threads. */
  'chat',
  /** Who is in a thread, what it is about, and which of its messages were erased. */
  'threads',
  /** What only admins see. */
  'admin',
] as const;
export type Thing = (typeof things)[number];

export interface Change {
  thing: string;
  /** Ids, sports or dates. A reply that mentions none of them, nor was asked with one, still holds. */
  about?: string[];
}
