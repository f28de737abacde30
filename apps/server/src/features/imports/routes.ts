import { forMember, forSlowWork } from '../../platform/http/implement';
import { logAdminAction } from '../clubs/admin-log';
import { forgetSource } from '../courts/deliveries';
import { importBookings, planBookingImport } from './booking-import';
import { rememberMapping } from './court-names';
import { confirmEmptyFeed, describeFeed, removeFeed, setFeedAddress } from './feed';
import { syncFeed } from './feed-sync';
import { closeUndo, listUndoable } from './history';
import { exportMembers } from './member-export';
import { takeTurn } from './turns';
import { readBookingUpload } from './uploads';

const slow = forSlowWork.imports;

export const importsRoutes = {
  undoable: forMember.imports.undoable.handler(async ({ context: { scope } }) => ({
    items: await listUndoable(scope),
  })),

  exportMembers: forMember.imports.exportMembers.handler(async ({ context: { scope }, input }) => ({
    csv: await exportMembers(scope, input.language ?? 'en'),
  })),

  previewBookings: slow.previewBookings.handler(
    async ({ context: { caller, transact }, input }) => {
      const reading = await takeTurn(caller, 'upload', () => readBookingUpload(caller, input));
      return (await transact('read', (scope) => planBookingImport(scope, reading, input))).report;
    },
  ),

  importBookings: slow.importBookings.handler(async ({ context: { caller, transact }, input }) => {
    const reading = await takeTurn(caller, 'upload', () => readBookingUpload(caller, input));
    return transact('write', (scope) => importBookings(scope, reading, input));
  }),

  removeBookings: forMember.imports.removeBookings.handler(async ({ context: { scope } }) => {
    await forgetSource(scope, 'import');
    await closeUndo(scope, 'bookings');
    await logAdminAction(scope, 'import_removed');
  }),

  feed: forMember.imports.feed.handler(({ context: { scope } }) => describeFeed(scope)),

  setFeed: slow.setFeed.handler(async ({ context: { caller, transact }, input }) => {
    await transact('write', async (scope) => {
      await setFeedAddress(scope, input.url);
      await logAdminAction(scope, 'feed_set');
    });
    await takeTurn(caller, 'sync', () => syncFeed(caller.services, caller.clubId));
    return transact('read', describeFeed);
  }),

  syncFeed: slow.syncFeed.handler(async ({ context: { caller, transact }, input }) => {
    await transact('write', async (scope) => {
      if (input.confirmEmpty) {
        await confirmEmptyFeed(scope);
        await logAdminAction(scope, 'feed_confirmed_empty');
      }
      if (!input.mapping?.length) return;
      await rememberMapping(scope, input.mapping);
      await logAdminAction(scope, 'feed_mapped', input.mapping.map(({ name }) => name).join(', '));
    });
    await takeTurn(caller, 'sync', () => syncFeed(caller.services, caller.clubId));
    return transact('read', describeFeed);
  }),

  removeFeed: forMember.imports.removeFeed.handler(async ({ context: { scope } }) => {
    if (await removeFeed(scope)) await logAdminAction(scope, 'feed_removed');
  }),
};
