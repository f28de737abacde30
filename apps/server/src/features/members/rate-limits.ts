/** How fast one member may send what reaches other people. Far above what anybody does by hand. */
import { HOUR } from '@clubmatch/domain/dates';
import type { MemberScope } from '../../platform/database/scopes';
import { defineThrottle } from '../../platform/throttle';

const limits = {
  messages: defineThrottle('messages of', { tries: 600, per: HOUR }),
  /** Challenges, duo invites, posts and games. */
  invitations: defineThrottle('invitations of', { tries: 60, per: HOUR }),
  /** Direct chats with somebody new. */
  directChats: defineThrottle('direct chats of', { tries: 20, per: HOUR }),
  reports: defineThrottle('reports of', { tries: 20, per: HOUR }),
};

/** Call it once a request is known to be no repeat, so that a retry costs nothing. */
export const limitRate = (scope: MemberScope, kind: keyof typeof limits) =>
  limits[kind].count(scope, scope.memberId);
