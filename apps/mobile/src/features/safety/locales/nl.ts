import type { en } from './en';

export const nl: typeof en = { refusals: {} };
