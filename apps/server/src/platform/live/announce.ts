import type { ServerFrame, Topic } from '@clubmatch/contract/live';
import { sql } from 'kysely';
import { type ClubScope, defineBatch } from '../database/scopes';

export const LIVE_CHANNEL = 'clubmatch_live';

/** More ids than this would not fit in the 8,000 bytes of a NOTIFY. */
const MOST_NAMED = 150;

/** What happened in a room. A message travels as its number, never as its text. */
export type RoomNews =
  | Extract<ServerFrame, { type: 'typing' | 'read' }>
  | { type: 'message'; room: string; seq: number };

type Happening =
  | { type: 'changed'; topics: Topic[]; memberIds?: string[] }
  | { type: 'room'; news: RoomNews; memberIds: string[] }
  // From the triggers in 045_live.sql: this sign-in, or anybody in the club, may have lost access.
  | { type: 'doubt'; sessionId?: string };

export type LiveEvent = Happening & { clubId: string };

const send = defineBatch<string>((db, events) =>
  sql`select pg_notify(${LIVE_CHANNEL}, unnest(${events}::text[]))`.execute(db),
);

const publish = (scope: ClubScope, happening: Happening) =>
  send(scope, JSON.stringify({ ...happening, clubId: scope.clubId }));

/**
 * Tells open screens, on any server process, to load these topics again once the transaction
 * commits. Without `memberIds` it reaches the whole club, so name the members where you can.
 */
export function announce(scope: ClubScope, topics: Topic[], memberIds?: string[]): void {
  const named = memberIds && memberIds.length <= MOST_NAMED ? memberIds : undefined;
  return publish(scope, { type: 'changed', topics, memberIds: named });
}

/** Reaches those of `memberIds` who have joined the room: whoever has since lost their place hears nothing. */
export const tellRoom = (scope: ClubScope, memberIds: string[], news: RoomNews) =>
  publish(scope, { type: 'room', news, memberIds });
