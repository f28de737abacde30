/** An import can deactivate members, which cancels what they had coming. */
import type { MemberImport } from '@clubmatch/contract/imports';
import { logAdminAction } from '../features/clubs/admin-log';
import { planMemberImport } from '../features/imports/member-import';
import type { MemberReading } from '../features/imports/reading/members';
import { refuseUnread } from '../features/imports/report';
import { takeTurn } from '../features/imports/turns';
import { readMemberUpload } from '../features/imports/uploads';
import { saveEntries } from '../features/members/list';
import type { ClubScope } from '../platform/database/scopes';
import { forSlowWork } from '../platform/http/implement';
import { settleDeparture } from './member-leaves';

export async function importMembers(
  scope: ClubScope,
  reading: MemberReading,
  { deactivateAbsent = false },
): Promise<MemberImport> {
  refuseUnread(reading);
  const { report, entries, absent } = await planMemberImport(scope, reading);
  const leaving = deactivateAbsent ? absent.map((entry) => ({ ...entry, active: false })) : [];
  const rows = entries
    .concat(leaving)
    .map(({ number, name, ...entry }) => ({ ...entry, federationNo: number, fullName: name }));
  if (rows.length === 0) return report;
  await settleDeparture(scope, await saveEntries(scope, rows));
  await logAdminAction(scope, 'members_imported', String(rows.length));
  return report;
}

export const memberImportRoutes = {
  importMembers: forSlowWork.imports.importMembers.handler(
    async ({ context: { caller, transact }, input }) => {
      const reading = await takeTurn(caller, 'upload', () => readMemberUpload(caller, input));
      return transact('write', (scope) => importMembers(scope, reading, input));
    },
  ),
};
