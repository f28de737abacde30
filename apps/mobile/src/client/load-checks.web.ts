import type * as Phone from './load-checks';

export const loadChecks: typeof Phone.loadChecks = () => import('@/on-demand/rest');
