import type { BookingImport } from '@clubmatch/contract/imports';
import { BOOKING_FIELDS, type BookingField } from '@clubmatch/domain/imports';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { Command, InvalidArgumentError, Option } from '@commander-js/extra-typings';
import { listCourts } from '../features/courts/courts';
import { importBookings, planBookingImport } from '../features/imports/booking-import';
import { courtsByName, nameKey } from '../features/imports/court-names';
import { findingsOf } from '../features/imports/findings';
import { readBookingUpload } from '../features/imports/uploads';
import { inClub, type ClubScope } from '../platform/database/scopes';
import { clubOption, findClub } from './club-option';
import { choicesOf, dateArgument, fileCommand, loadFile } from './file-options';
import { importMembersCommand } from './import-members';
import { clockOf, type Order, problemLines, requireReadable, skipOption } from './import-order';
import { undoCommand } from './import-undo';
import { defineOperation } from './operation';

interface BookingOrder extends Order<BookingField> {
  /** A name in the file, and the name of its court; none to ignore it. */
  map: [string, string][];
  coverage: { from?: string; to?: string };
}

async function mappingOf(scope: ClubScope, map: BookingOrder['map']) {
  const courts = courtsByName(await listCourts(scope));
  return map.map(([name, court]) => {
    const courtIds = court ? courts.get(nameKey(court)) : [];
    if (courtIds) return { name, courtIds };
    throw new Error(
      courtIds === null
        ? `Several sports have a court "${court}". Put the sport before it: "padel ${court}".`
        : `The club has no court "${court}".`,
    );
  });
}

function requireCourts({ names, coverage }: BookingImport, today: string): void {
  const unmapped = names.filter(({ courtIds }) => !courtIds).map(({ name }) => `"${name}"`);
  if (unmapped.length > 0) {
    throw new Error(
      `Nothing was imported: the club has no court ${unmapped.join(', ')}, or several. Add it with ` +
        '"clubmatch court add", name it with --map "NAME=COURT", or ignore it with --map "NAME=".',
    );
  }
  if (coverage.courtIds.length === 0) {
    throw new Error(`Nothing was imported: the file has no bookings of courts from ${today} on.`);
  }
}

const importBookingFile = defineOperation(
  'import bookings',
  async (services, order: BookingOrder) => {
    const clubId = await findClub(services, order.club);
    const reading = await readBookingUpload(await inClub(services, clubId, 'read', clockOf), order);
    requireReadable(findingsOf(reading), order);
    return inClub(services, clubId, 'write', async (scope) => {
      const choices = { mapping: await mappingOf(scope, order.map), coverage: order.coverage };
      const { report } = await planBookingImport(scope, reading, choices);
      requireCourts(report, report.coverage.from);
      return importBookings(scope, reading, choices);
    });
  },
);

function addMapping(text: string, map: BookingOrder['map']): BookingOrder['map'] {
  const [, name, court] = /^(.+)=(.*)$/.exec(text) ?? [];
  if (!name) throw new InvalidArgumentError('Write "NAME=COURT", or "NAME=" to ignore it.');
  return [...map, [name, court ?? '']];
}

const bookings = fileCommand('bookings', BOOKING_FIELDS)
  .description("replace a club's imported bookings, for the sports and dates in the file")
  .addOption(clubOption())
  .addOption(skipOption())
  .addOption(
    new Option('--map <name=court>', 'which court a name in the file is; remembered')
      .argParser(addMapping)
      .default([] as BookingOrder['map'], 'by name'),
  )
  .option(
    '--from <date>',
    "the first date that the file covers (default: the file's first)",
    dateArgument,
  )
  .option('--to <date>', "the last date that it covers (default: the file's last)", dateArgument)
  .action(async (file, { club, skipBadRows, map, from, to, ...options }, command) => {
    const content = (await loadFile(file, command)).toString('base64');
    const order = { ...choicesOf(options), content, club, skipBadRows, map };
    const report = await importBookingFile({ ...order, coverage: { from, to } });
    const { coverage, courts, outside, unknownDays } = report;
    const names = courts
      .filter(({ id }) => coverage.courtIds.includes(id))
      .map((court) => courtLabel(court, courts));
    for (const line of problemLines(report)) console.log(line);
    console.log(`Bookings imported: ${report.bookings.count}. Not covered: ${outside}.`);
    console.log(`Added: ${report.added.count}. Removed: ${report.removed.count}.`);
    console.log(
      `For 24 hours this covers ${names.join(', ')}, ${coverage.from} to ${coverage.to}.`,
    );
    if (unknownDays > 0) console.log(`Days on which a court's status is unknown: ${unknownDays}.`);
  });

export const importCommand = new Command('import')
  .description("import a club's members or bookings from a file")
  .addCommand(importMembersCommand)
  .addCommand(bookings)
  .addCommand(undoCommand);
