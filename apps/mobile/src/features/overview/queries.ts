import { useQuery } from '@/client/query';

export const useOverview = () => useQuery('overview.get');
