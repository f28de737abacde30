/** A build has this list worked out beforehand, so that naming the screens does not bring them along. */
export const routeFiles = require.context('../app').keys();
