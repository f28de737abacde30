/**
 * The second part of the web app: every screen but Welcome, and the contract's schemas. It is one
 * part, because Expo moves whatever two parts share into the first download.
 */
export { checkedReply, isKnownFrame } from '@/client/replies';

export const screens = require.context('../app');
