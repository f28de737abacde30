import { topics } from '@clubmatch/contract/live';
import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

/** Who may meet whom shows on nearly every screen. */
const changesReach = { invalidates: topics };

export const useStanding = () => useQuery('safety.standing');
export const useHide = () => useAction('safety.hide');
export const useBlocks = () => useQuery('safety.blocks');
export const useBlock = () => useAction('safety.block', changesReach);
export const useUnblock = () => useAction('safety.unblock', changesReach);
export const useReport = () => useAction('safety.report');

export const useReports = () => useQuery('safety.reports');
export const useSettleReport = () => useAction('safety.settleReport', changesReach);
export const useSetSuspended = () => useAction('safety.setSuspended', changesReach);
export const useSetConsent = () => useAction('safety.setConsent', changesReach);
