/** An import can shut members out, which ends what they had coming. */
import type { MemberImport } from '@clubmatch/contract/member-imports';
import { recordImport } from '../features/imports/history';
import { recordChanges } from '../features/imports/member-history';
import { deactivates, type EntryChange, planMemberImport } from '../features/imports/member-import';
import type { MemberReading } from '../features/imports/reading/members';
import { refuseUnread } from '../features/imports/findings';
import { takeTurn } from '../features/imports/turns';
import { readMemberUpload } from '../features/imports/uploads';
import { saveEntries } from '../features/members/list';
import type { ClubScope } from '../platform/database/scopes';
import { forSlowWork } from '../platform/http/implement';
import { endImpossiblePlans } from './end-plans';
import { foreseeLosses, toListEntry } from './list-losses';
import { placesTakenBy } from './restore-places';
import type { Ended } from './restore-plans';

interface Options {
  deactivateAbsent?: boolean;
}

export async function previewMembers(
  scope: ClubScope,
  reading: MemberReading,
  { deactivateAbsent = false }: Options,
) {
  const { report, changes } = await planMemberImport(scope, reading, deactivateAbsent);
  const { losses, ending } = await foreseeLosses(scope, changes);
  return { report: { ...report, ...losses } satisfies MemberImport, changes, ending };
}

/** Posts stay, since closing one erases its text. The board leaves out whoever is shut out. */
export async function applyChanges(scope: ClubScope, changes: EntryChange[]) {
  const entries = changes.map(({ after }) => toListEntry(after));
  const memberIds = await saveEntries(scope, entries);
  const places = await placesTakenBy(scope, memberIds, async () => {
    for (const memberId of memberIds) await endImpossiblePlans(scope, memberId);
  });
  return { memberIds, places };
}

export async function importMembers(
  scope: ClubScope,
  reading: MemberReading,
  options: Options,
): Promise<MemberImport> {
  refuseUnread(reading);
  const { report, changes, ending } = await previewMembers(scope, reading, options);
  if (changes.length === 0) return report;
  const undo: Ended = { plans: ending, ...(await applyChanges(scope, changes)) };
  const [added, removed] = [report.added.count, changes.filter(deactivates).length];
  const summary = { added, removed, changed: changes.length - added - removed };
  await recordChanges(
    scope,
    await recordImport(scope, { kind: 'members', summary, undo }),
    changes,
  );
  return report;
}

const slow = forSlowWork.imports;

export const memberImportRoutes = {
  previewMembers: slow.previewMembers.handler(async ({ context: { caller, transact }, input }) => {
    const reading = await takeTurn(caller, 'upload', () => readMemberUpload(caller, input));
    return (await transact('read', (scope) => previewMembers(scope, reading, input))).report;
  }),

  importMembers: slow.importMembers.handler(async ({ context: { caller, transact }, input }) => {
    const reading = await takeTurn(caller, 'upload', () => readMemberUpload(caller, input));
    return transact('write', (scope) => importMembers(scope, reading, input));
  }),
};
