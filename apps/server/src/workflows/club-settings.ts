import { saveSettings } from '../features/clubs/settings';
import { settleHolds } from '../features/courts/holds';
import { forMember } from '../platform/http/implement';

export const clubSettingsRoutes = {
  saveSettings: forMember.clubs.saveSettings.handler(async ({ context: { scope }, input }) => {
    await saveSettings(scope, input);
    if (input.zone === scope.zone) return;
    // Opening hours and bookings by hand move with the clock, while matches keep their instant.
    await settleHolds({ ...scope, zone: input.zone });
    await scope.db.updateTable('bookingFeed').set({ dueAt: scope.now }).execute();
  }),
};
