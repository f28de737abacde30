import { useAction } from '@/client/action';
import { call } from '@/client/api';
import { useQuery } from '@/client/query';
import type { Input } from '@/client/routes';

export const previewMembers = (input: Input<'imports.previewMembers'>) =>
  call('imports.previewMembers', input);
export const useImportMembers = () => useAction('imports.importMembers');
export const useLastPreview = () => useAction('imports.previewMembers');
export const useUndoable = () => useQuery('imports.undoable');
export const usePastImport = (id: string) => useQuery('imports.details', { id });
export const useUndoImport = () => useAction('imports.undo');
export const useExportMembers = () => useAction('imports.exportMembers');

export const previewBookings = (input: Input<'imports.previewBookings'>) =>
  call('imports.previewBookings', input);
export const useImportBookings = () => useAction('imports.importBookings');

export const useBookingFeed = () => useQuery('imports.feed');
export const useSetFeed = () => useAction('imports.setFeed');
export const useSyncFeed = () => useAction('imports.syncFeed');
export const useRemoveSource = (how: 'removeFeed' | 'removeBookings') =>
  useAction(`imports.${how}`);
