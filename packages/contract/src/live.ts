import { type } from 'arktype';

/** What can go stale on an open screen. Each is the name of a group of routes in the contract. */
export const topics = [
  'clubs',
  'members',
  'accounts',
  'notifications',
  'chat',
  'courts',
  'availability',
  'ratings',
  'duos',
  'matches',
  'imports',
  'results',
  'find',
  'challenges',
  'partners',
  'agenda',
  'calendar',
  'feed',
  'overview',
] as const;
export type Topic = (typeof topics)[number];

export const LIVE_PATH = '/api/live';

/** The first frame carries the access token, which keeps it out of URLs and logs. */
export const ClientFrame = type.or(
  { type: "'hello'", token: 'string <= 2000' },
  { type: "'ping'" },
);
export type ClientFrame = typeof ClientFrame.infer;

export const ServerFrame = type.or(
  { type: "'ready'" },
  { type: "'pong'" },
  { type: "'changed'", topics: type.enumerated(...topics).array() },
);
export type ServerFrame = typeof ServerFrame.infer;

/** Why the server closed a socket. */
export const closeCodes = {
  /** The token is missing, expired or revoked: refresh it and reconnect. */
  signedOut: 4401,
  membershipInactive: 4403,
} as const;
