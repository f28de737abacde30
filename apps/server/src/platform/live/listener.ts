import type { ServerFrame, closeCodes } from '@clubmatch/contract/live';
import type { Message } from '@clubmatch/contract/chat';
import type { ClubScope, MemberScope } from '../database/scopes';

/** One open socket of a signed-in member. */
export interface Listener extends Pick<MemberScope, 'clubId' | 'memberId' | 'sessionId'> {
  rooms: Set<string>;
  send(frame: ServerFrame): void;
  close(reason: keyof typeof closeCodes): void;
}

/** What the feature behind the rooms knows. */
export interface Rooms {
  /** Everybody in the room. It refuses a member who is not one of them. */
  members(scope: MemberScope, room: string): Promise<string[]>;
  message(scope: ClubScope, room: string, seq: number): Promise<Message>;
}
