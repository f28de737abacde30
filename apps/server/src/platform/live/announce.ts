import type { ServerFrame } from '@clubmatch/contract/live';
import { sql } from 'kysely';
import { type ClubScope, defineBatch } from '../database/scopes';
import type { AddressedChange } from './changes';

export const LIVE_CHANNEL = 'clubmatch_live';

/** What happened in a room. A message travels as its number, never as its text. */
export type RoomNews =
  | Extract<ServerFrame, { type: 'typing' | 'read' }>
  | { type: 'message'; room: string; seq: number };

type Happening =
  | ({ type: 'changed' } & AddressedChange)
  | { type: 'room'; news: RoomNews; memberIds: string[] }
  // From the recheck_access triggers: this sign-in, or anybody in the club, may have lost access.
  | { type: 'recheckAccess'; sessionId?: string };

export type LiveEvent = Happening & { clubId: string };

const send = defineBatch<string>((db, events) =>
  sql`select pg_notify(${LIVE_CHANNEL}, unnest(${events}::text[]))`.execute(db),
);

const publish = (scope: ClubScope, happening: Happening) =>
  send(scope, JSON.stringify({ ...happening, clubId: scope.clubId }));

/**
 * Reaches those of `memberIds` who have joined the room: whoever has since lost their place hears
 * nothing.
 */
export const tellRoom = (scope: ClubScope, memberIds: string[], news: RoomNews) =>
  publish(scope, { type: 'room', news, memberIds });
