import { useQuery } from '@/client/query';

export const useAgenda = () => useQuery('agenda.get');
