import { type } from 'arktype';
import { Message } from './chat';

const Room = type(/^thread:[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).as<string>();

/** The first frame carries the access token, which keeps it out of URLs and logs. */
export const ClientFrame = type.or(
  { type: "'hello'", token: 'string <= 2000' },
  { type: "'ping'" },
  { type: "'join' | 'leave' | 'typing'", room: Room },
);
export type ClientFrame = typeof ClientFrame.infer;

export const ServerFrame = type.or(
  // Also sent again after the server itself may have missed events: load again, and rejoin rooms.
  { type: "'ready'", withinMs: 'number', 'contract?': 'string' },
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
