import { checkedReply, isKnownFrame } from './replies';

/** The schemas behind the checks are built when a check is first made. */
export const loadChecks = () => Promise.resolve({ checkedReply, isKnownFrame });
