import { usePagedQuery, useQuery } from '@/client/query';

export const useProgress = () => useQuery('clubs.progress');
export const useAdminLog = () => usePagedQuery('clubs.log', {});
export const useAttention = () => useQuery('overview.attention');
