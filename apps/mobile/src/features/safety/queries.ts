import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

export const useVisibility = () => useQuery('safety.standing');
export const useHide = () => useAction('safety.hide');
export const useSetOffRanking = () => useAction('safety.setOffRanking');
export const useBlocks = () => useQuery('safety.blocks');
export const useBlock = () => useAction('safety.block');
export const useUnblock = () => useAction('safety.unblock');
export const useReport = () => useAction('safety.report');

export const useReports = () => usePagedQuery('safety.reports', {});
export const useSettleReport = () => useAction('safety.settleReport');
export const useSetSuspended = () => useAction('safety.setSuspended');
export const useSetConsent = () => useAction('safety.setConsent');
