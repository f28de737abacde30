import type { Evening } from '@clubmatch/contract/evenings';

/** Whether somebody has checked in and has not gone home. */
export const isThere = (state: Evening['mine']) => state === 'present' || state === 'resting';

/** Whether the evening is still to come or under way. */
export const isOn = ({ status }: Evening) => status === 'coming' || status === 'open';
