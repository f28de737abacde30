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
import { foreseeLosses, type Plan, toListEntry } from './list-losses';
import { settleDeparture } from './member-leaves';

interface Options {
  deactivateAbsent?: boolean;
}

/** What an import ended, kept for its Undo. */
export interface Ended {
  plans: Plan[];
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

export async function applyChanges(scope: ClubScope, changes: EntryChange[]): Promise<void> {
  const entries = changes.map(({ after }) => toListEntry(after));
  await settleDeparture(scope, await saveEntries(scope, entries));
}

export async function importMembers(
  scope: ClubScope,
  reading: MemberReading,
  options: Options,
): Promise<MemberImport> {
  refuseUnread(reading);
  const { report, changes, ending } = await previewMembers(scope, reading, options);
  if (changes.length === 0) return report;
  const undo: Ended = { plans: ending };
  await applyChanges(scope, changes);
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
