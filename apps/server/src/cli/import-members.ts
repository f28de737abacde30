import type { MemberImport } from '@clubmatch/contract/member-imports';
import { MEMBER_FIELDS, type MemberField } from '@clubmatch/domain/imports';
import type { MemberReading } from '../features/imports/reading/members';
import { readMemberUpload } from '../features/imports/uploads';
import { inClub } from '../platform/database/scopes';
import { importMembers, previewMembers } from '../workflows/member-import';
import { clubOption, findClub } from './club-option';
import { choicesOf, fileCommand, loadFile } from './file-options';
import {
  agreeTo,
  clockOf,
  type Order,
  printLosses,
  problemLines,
  requireReadable,
  skipOption,
  yesOption,
} from './import-order';
import { defineOperation } from './operation';

interface Options {
  deactivateAbsent: boolean | undefined;
}

const preview = defineOperation(
  'preview members',
  async (services, order: Order<MemberField> & Options) => {
    const clubId = await findClub(services, order.club);
    const reading = await readMemberUpload(await inClub(services, clubId, 'read', clockOf), order);
    const { report } = await inClub(services, clubId, 'read', (scope) =>
      previewMembers(scope, reading, order),
    );
    return { clubId, reading, report };
  },
);

const save = defineOperation(
  'import members',
  (services, order: { clubId: string; reading: MemberReading } & Options) =>
    inClub(services, order.clubId, 'write', (scope) => importMembers(scope, order.reading, order)),
);

function printReading(report: MemberImport): void {
  const { headings = [], columns = [] } = report.layout ?? {};
  const ignored = headings.flatMap(({ title, example }, position) =>
    !example || columns.some((column) => column.position === position) ? [] : title || example,
  );
  if (ignored.length > 0) console.log(`Columns not used: ${ignored.join(', ')}.`);
  for (const line of problemLines(report)) console.log(line);
}

export const importMembersCommand = fileCommand('members', MEMBER_FIELDS)
  .description("add to and update a club's member list")
  .addOption(clubOption())
  .addOption(skipOption())
  .option('--deactivate-absent', 'deactivate the members who are not in the file')
  .option('--dry-run', 'show what would change, and change nothing')
  .addOption(yesOption())
  .action(async (file, { club, skipBadRows, deactivateAbsent, ...options }, command) => {
    const content = (await loadFile(file, command)).toString('base64');
    const order = { ...choicesOf(options), content, club, skipBadRows, deactivateAbsent };
    const { clubId, reading, report } = await preview(order);
    requireReadable(report, order);
    printReading(report);
    printLosses(report);
    if (options.dryRun) console.log('This is a dry run, so none of this is saved.');
    else await agreeTo(report, options.yes);

    const { added, changed, unchanged, absent, adminsKept } = options.dryRun
      ? report
      : await save({ clubId, reading, deactivateAbsent });
    console.log(`Added: ${added.count}. Changed: ${changed.count}. Unchanged: ${unchanged}.`);
    if (absent.count > 0) {
      const fate = deactivateAbsent ? 'deactivated' : 'left as they are (see --deactivate-absent)';
      console.log(`Not in the file, and ${fate}: ${absent.count}.`);
    }
    if (adminsKept.length > 0) console.log(`Admins stay active: ${adminsKept.join(', ')}.`);
  });
