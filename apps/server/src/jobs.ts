import type { Job } from './platform/jobs/job';

/** Every kind of job that a server runs. */
export const jobs: Job[] = [];
