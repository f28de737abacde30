import { type } from 'arktype';
import { Message } from './chat';

export const LIVE_PATH = '/api/live';

const Room = type(/^thread:[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).as<string>();
export const roomOf = (threadId: string) => `thread:${threadId}`;
export const threadIdOf = (room: string) => room.slice(roomOf('').length);

/** The first frame carries the access token, which keeps it out of URLs and logs. */
export const ClientFrame = type.or(
  { type: "'hello'", token: 'string <= 2000' },
  { type: "'ping'" },
  { type: "'join' | 'leave' | 'typing'", room: Room },
);
export type ClientFrame = typeof ClientFrame.infer;

export const ServerFrame = type.or(
  // Also sent again after the server itself may have missed events: load again, and rejoin rooms.
  { type: "'ready'", withinMs: 'number' },
  { type: "'pong'" },
  {
    type: "'changed'",
    /** The groups of routes to read again. `isStale` narrows that down with `changes`. */
    topics: 'string[]',
    changes: type({ thing: 'string', 'about?': 'string[]' }).array(),
    /** Zero for the member's own news. For the whole club's, ask at a random moment within it. */
    withinMs: 'number',
  },
  { type: "'joined'", room: 'string' },
  { type: "'message'", room: 'string', message: Message },
  { type: "'typing'", room: 'string', memberId: 'string' },
  { type: "'read'", room: 'string', memberId: 'string', seq: 'number' },
  {
    type: "'refused'",
    code: "'invalid_input' | 'not_found' | 'too_many_tries'",
    'room?': 'string',
  },
);
export type ServerFrame = typeof ServerFrame.infer;

/** Why the server closed a socket. */
export const closeCodes = {
  /** The token is missing, expired or revoked: refresh it and reconnect. */
  signedOut: 4401,
  membershipInactive: 4403,
  /** The first frame was not a hello, or did not come in time. */
  noHello: 4400,
  /** Too many frames on this socket, or too many sockets for this member. */
  tooMany: 4429,
  /** The standard code for a frame that is too large. */
  tooLarge: 1009,
  serverError: 1011,
} as const;
