import { loadRest } from '@/on-demand/load';
import type * as Phone from './load-checks';

export const loadChecks: typeof Phone.loadChecks = loadRest;
