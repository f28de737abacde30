export type { ClientFrame, ServerFrame } from './frames';

export const LIVE_PATH = '/api/live';

export const roomOf = (threadId: string) => `thread:${threadId}`;
export const threadIdOf = (room: string) => room.slice(roomOf('').length);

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
