import type { ImportKind } from '@clubmatch/contract/import-history';
import { Argument, Command } from '@commander-js/extra-typings';
import { listUndoable } from '../features/imports/history';
import { inClub } from '../platform/database/scopes';
import { describeImport, undoImport } from '../workflows/undo-import';
import { clubOption, findClub } from './club-option';
import { agreeTo, printLosses, printPlans, yesOption } from './import-order';
import { defineOperation } from './operation';

const findLatest = defineOperation(
  'find latest import',
  async (services, { club, kind }: { club?: string; kind: ImportKind }) =>
    inClub(services, await findClub(services, club), 'read', async (scope) => {
      const latest = (await listUndoable(scope)).find((each) => each.kind === kind);
      if (!latest) throw new Error(`There is no import of ${kind} to undo.`);
      return { clubId: scope.clubId, ...(await describeImport(scope, latest.id)) };
    }),
);

const undo = defineOperation(
  'import undo',
  (services, { clubId, id }: { clubId: string; id: string }) =>
    inClub(services, clubId, 'write', (scope) => undoImport(scope, id)),
);

export const undoCommand = new Command('undo')
  .description('undo the latest import of members or of bookings')
  .addArgument(new Argument('<kind>').choices(['members', 'bookings'] as const))
  .addOption(clubOption())
  .addOption(yesOption())
  .action(async (kind, { club, yes }) => {
    const { clubId, id, at, memberUndo } = await findLatest({ club, kind });
    if (memberUndo) {
      printLosses(memberUndo);
      await agreeTo(memberUndo, yes);
    }
    const { plansLost } = await undo({ clubId, id });
    console.log(`The import of ${at.slice(0, 10)} at ${at.slice(11, 16)} is undone.`);
    printPlans('These plans did not come back:', plansLost);
  });
