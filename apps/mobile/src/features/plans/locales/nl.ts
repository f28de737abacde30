import type { en } from './en';

export const nl: typeof en = {
  day: 'Dag',
  noStarts: 'Op deze dag kun je niet meer beginnen',
};
