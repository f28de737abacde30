/** An import can deactivate members, which cancels what they had coming. */
import type { MemberImport } from '@clubmatch/contract/imports';
import { sql } from 'kysely';
import { planMemberImport } from '../features/imports/member-import';
import type { MemberReading } from '../features/imports/reading/members';
import { refuseUnread } from '../features/imports/report';
import { readMemberUpload } from '../features/imports/uploads';
import type { ClubScope } from '../platform/database/scopes';
import { forSlowWork } from '../platform/http/implement';

export async function importMembers(
  scope: ClubScope,
  reading: MemberReading,
  { deactivateAbsent = false },
): Promise<MemberImport> {
  refuseUnread(reading);
  const { report, entries, absent } = await planMemberImport(scope, reading);
  const leaving = deactivateAbsent ? absent.map((entry) => ({ ...entry, active: false })) : [];
  const rows = entries.concat(leaving);
  await sql`insert into list_entry (federation_no, full_name, email, birth_date, active)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as entry (number text, name text, email text, "birthDate" date, active boolean)
    on conflict (club_id, federation_no) do update set full_name = excluded.full_name,
      email = excluded.email, birth_date = excluded.birth_date, active = excluded.active`.execute(
    scope.db,
  );
  return report;
}

export const memberImportRoutes = {
  importMembers: forSlowWork.imports.importMembers.handler(
    async ({ context: { caller, transact }, input }) => {
      const reading = await readMemberUpload(caller, input);
      return transact('write', async (scope) => {
        const report = await importMembers(scope, reading, input);
        return report;
      });
    },
  ),
};
