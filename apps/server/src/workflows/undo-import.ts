/** Looking back at an import, and undoing the latest one. */
import type { ImportDetails, UndoOutcome } from '@clubmatch/contract/import-history';
import { logAdminAction } from '../features/clubs/admin-log';
import { type BookingUndo, undoBookingImport } from '../features/imports/booking-undo';
import { markUndone, readImport } from '../features/imports/history';
import { planMemberUndo, readChanges } from '../features/imports/member-history';
import { listChanges } from '../features/imports/member-import';
import { removeEntries } from '../features/members/saving';
import type { ClubScope } from '../platform/database/scopes';
import { forMember } from '../platform/http/implement';
import { Refusal } from '../platform/refusal';
import { foreseeLosses, namePlans } from './list-losses';
import { applyChanges } from './member-import';
import { type Ended, canComeBack, restorePlans } from './restore-plans';

export async function describeImport(scope: ClubScope, id: string): Promise<ImportDetails> {
  const { undo, ...run } = await readImport(scope, id);
  const imported = await readChanges(scope, id);
  const details = { ...run, ...listChanges(imported), memberUndo: null };
  if (!undo || run.kind !== 'members') return details;

  const { plans } = undo as Ended;
  const { changes, removals } = await planMemberUndo(scope, imported);
  const back = plans.filter((plan) => canComeBack(scope, plan));
  const lost = plans.filter((plan) => !canComeBack(scope, plan));
  const memberUndo = {
    ...(await foreseeLosses(scope, changes)).losses,
    removed: removals.length,
    restored: changes.length,
    plansBack: await namePlans(scope, back),
    plansLost: await namePlans(scope, lost),
  };
  return { ...details, memberUndo };
}

async function undoMemberImport(scope: ClubScope, id: string, ended: Ended) {
  const { changes, removals } = await planMemberUndo(scope, await readChanges(scope, id));
  await removeEntries(scope, removals);
  await applyChanges(scope, changes);
  return restorePlans(scope, ended);
}

export async function undoImport(scope: ClubScope, id: string): Promise<UndoOutcome> {
  const { kind, undo } = await readImport(scope, id);
  if (!undo) throw new Refusal('import_not_undoable');
  await markUndone(scope, id);
  await logAdminAction(scope, `${kind}_import_undone`);
  if (kind === 'members') {
    return { plansLost: await namePlans(scope, await undoMemberImport(scope, id, undo as Ended)) };
  }
  await undoBookingImport(scope, undo as BookingUndo);
  return { plansLost: { count: 0, items: [] } };
}

export const undoImportRoutes = {
  details: forMember.imports.details.handler(({ context, input }) =>
    describeImport(context.scope, input.id),
  ),
  undo: forMember.imports.undo.handler(({ context, input }) => undoImport(context.scope, input.id)),
};
