import type { Sport } from '@clubmatch/domain/sports';
import { useAction } from '@/client/action';
import { usePagedQuery } from '@/client/query';

export const useBoard = (sport: Sport) => usePagedQuery('partners.board', { sport });
export const useSavePost = () => useAction('partners.save');
export const useClosePost = () => useAction('partners.close');
export const useReply = () => useAction('partners.reply');
