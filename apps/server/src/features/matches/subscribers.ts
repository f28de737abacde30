/** What a match means for its court and its chat. Neither of those features imports matches. */
import { toSpan } from '../../platform/times';
import { joinThread, leaveThread } from '../chat/membership';
import { setThreadSubject } from '../chat/threads';
import { holdCourt, releaseCourt } from '../courts/holds';
import type { ActingScope, MatchState, MatchSubscriber } from './life/events';

const hold = (scope: ActingScope, { id, sport, startsAt, endsAt }: MatchState) =>
  holdCourt(scope, { id, sport, span: toSpan({ startsAt, endsAt }) });

export const courtHolds: MatchSubscriber = {
  scheduled: (scope, { match }) => hold(scope, match),
  async moved(scope, { match }) {
    await releaseCourt(scope, match.id);
    await hold(scope, match);
  },
  calledOff: (scope, { match }) => releaseCourt(scope, match.id),
  withdrawn: (scope, { match }) => match.status === 'not_played' && releaseCourt(scope, match.id),
};

async function labelThread(scope: ActingScope, { match }: { match: MatchState }) {
  const { id, sport, startsAt, threadId } = match;
  if (threadId) await setThreadSubject(scope, threadId, { kind: 'match', id, sport, startsAt });
}

export const threads: MatchSubscriber = {
  scheduled: labelThread,
  moved: labelThread,
  async substituted(scope, { match: { threadId }, memberId, leaverId }) {
    if (!threadId) return;
    await joinThread(scope, threadId, memberId);
    if (leaverId !== memberId) await leaveThread(scope, threadId, leaverId);
  },
};
