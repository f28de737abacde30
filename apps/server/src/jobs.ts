import { syncDueFeeds } from './features/imports/feed-sync';
import type { Job } from './platform/jobs/job';

/** Every kind of job that a server runs. */
export const jobs: Job[] = [syncDueFeeds];
