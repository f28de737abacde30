import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const usePinned = () => useQuery('announcements.pinned');
export const usePostAnnouncement = () => useAction('announcements.post');
export const useRemoveAnnouncement = () => useAction('announcements.remove');
