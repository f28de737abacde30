import { sql } from 'kysely';
import type { ActingScope, MatchState, MatchSubscriber } from '../matches/life/events';

const revise = ({ db }: ActingScope, { match }: { match: MatchState }) =>
  sql`update match set revision = revision + 1 where id = ${match.id}`.execute(db);

/** A calendar ignores a changed event unless its SEQUENCE rises. */
export const calendars: MatchSubscriber = {
  moved: revise,
  calledOff: revise,
  reinstated: revise,
  teamsChanged: revise,
  droppedOut: revise,
  substituted: revise,
  // A match that was called not played is on again once it has a score.
  reported: revise,
  disputed: revise,
  withdrawn: revise,
};
