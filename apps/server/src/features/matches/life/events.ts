/**
 * Only the files in this folder change a match's status, time or lineup. Each change raises an
 * event inside its transaction, and `src/match-subscribers.ts` lists who acts on them.
 */
import type { Side } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../../platform/database/scopes';
import { notFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';

/** With a `memberId` when a member is acting, and without one in a job. */
export type ActingScope = ClubScope & { memberId?: string };

interface Player {
  id: string;
  side: Side;
  droppedOut: boolean;
}

export const loadMatch = ({ db }: ClubScope, id: string) =>
  db
    .selectFrom('match')
    .select(['id', 'sport', 'format', 'origin', 'status', 'startsAt', 'endsAt', 'threadId'])
    .select(
      sql<Player[]>`to_json(array(
        select json_build_object('id', member_id, 'side', side, 'droppedOut', dropped_out)
        from match_player where match_id = match.id order by drop_out_turn, member_id))`.as(
        'players',
      ),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export type MatchState = Awaited<ReturnType<typeof loadMatch>>;

/** The players who have not dropped out. */
export const playingIn = ({ players }: MatchState) =>
  players.flatMap(({ id, droppedOut }) => (droppedOut ? [] : id));

/** What each event says, besides the match as it stands after the change. */
interface Details {
  scheduled: { gameId?: string };
  moveSuggested: { start: Date };
  suggestionDropped: object;
  moved: { from: Date };
  calledOff: object;
  /** Follows `scheduled`, for a match that had been called off by mistake. */
  reinstated: object;
  teamsChanged: object;
  droppedOut: { memberId: string };
  /** The two ids are the same when a player takes their own place back. */
  substituted: { memberId: string; leaverId: string };
  reported: object;
  disputed: object;
  /** Its only score is gone: a player took it back, or it was an added one and lapsed. */
  withdrawn: object;
  confirmed: { by: 'player' | 'admin' | 'deadline' };
  voided: object;
}

export type MatchEvent<Type extends keyof Details> = Details[Type] & { match: MatchState };

type MatchListener = {
  [Type in keyof Details]?: (scope: ActingScope, event: MatchEvent<Type>) => unknown;
};

export type MatchSubscriber = MatchListener & {
  /** These members' time may have come free, because they lost a seat in a game that is no match. */
  seatsFreed?: (scope: ClubScope, memberIds: string[]) => unknown;
};

const subscribers = new WeakMap<Services, MatchSubscriber[]>();

/** Subscribers come later in the order of features, so a process hands them over when it starts. */
export function subscribeToMatches(services: Services, list: MatchSubscriber[]): void {
  subscribers.set(services, list);
}

function subscribersIn({ services }: ClubScope): MatchSubscriber[] {
  const list = subscribers.get(services);
  if (!list) throw new Error('This process has not called subscribeToMatches.');
  return list;
}

export async function raiseSeatsFreed(scope: ClubScope, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  for (const subscriber of subscribersIn(scope)) await subscriber.seatsFreed?.(scope, memberIds);
}

/** A subscriber that throws rolls the change back. */
export async function raise<Type extends keyof Details>(
  scope: ActingScope,
  type: Type,
  matchId: string,
  details: Details[Type],
): Promise<void> {
  const event = { ...details, match: await loadMatch(scope, matchId) };
  const list: MatchListener[] = subscribersIn(scope);
  for (const subscriber of list) await subscriber[type]?.(scope, event);
}
