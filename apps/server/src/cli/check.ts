import { addDays } from '@clubmatch/domain/dates';
import {
  BOOKING_FIELDS,
  FILE_LIMITS,
  leavesRowOut,
  MEMBER_FIELDS,
  type RowProblem,
} from '@clubmatch/domain/imports';
import { DEFAULT_ZONE, isTimeZone, toClubIso, wallTime } from '@clubmatch/domain/zone';
import { Command, InvalidArgumentError } from '@commander-js/extra-typings';
import { readBookingFile, readMemberFile } from '../features/imports/reading/isolated';
import type { Reading } from '../features/imports/reading/reading';
import { checkMailCommand } from './check-mail';
import { choicesOf, dateArgument, fileCommand, loadFile } from './file-options';
import { problemLine, problemMessage } from './file-problems';

function zoneArgument(text: string): string {
  if (!isTimeZone(text)) throw new InvalidArgumentError(`Use a name such as ${DEFAULT_ZONE}.`);
  return text;
}

function spellValue([field, value]: [string, unknown]): string {
  if (field === 'active') return value === false ? 'inactive' : 'active?';
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function printReading(
  reading: Reading<object, RowProblem, string>,
  json: boolean | undefined,
): void {
  const { rows, layout, refusal } = reading;
  const problems = refusal ? [refusal] : reading.problems;
  const leftOut = reading.problems.filter(leavesRowOut).length;
  process.exitCode = refusal || leftOut > 0 ? 1 : 0;
  if (json) {
    const explained = problems.map((problem) => ({
      line: problem.line,
      code: problem.code,
      name: 'name' in problem ? problem.name : undefined,
      message: problemMessage(problem),
    }));
    console.log(JSON.stringify({ rows, problems: explained }));
    return;
  }
  for (const [position, { title, example }] of (layout?.headings ?? []).entries()) {
    const fields = Object.entries(layout?.columns ?? {}).filter(([, at]) => at === position);
    const use = fields.map(([field]) => field).join(', ') || 'not used';
    console.log(`Column ${position + 1} (${title || example}): ${use}`);
  }
  for (const row of rows) console.log(Object.entries(row).map(spellValue).join('\t'));
  for (const problem of problems) console.log(problemLine(problem));
  console.log(refusal ? 'The file was not read.' : `Read: ${rows.length}. Left out: ${leftOut}.`);
}

const members = fileCommand('members', MEMBER_FIELDS)
  .description('read a member list: CSV, text or .xlsx')
  .option('--json', 'print rows and problems as JSON')
  .action(async (file, options, command) => {
    const today = wallTime(DEFAULT_ZONE, Date.now()).date;
    const bytes = await loadFile(file, command);
    const reading = await readMemberFile(bytes, { ...choicesOf(options), today });
    const rows = reading.rows.map(({ bornFrom: _, lastDay: _day, ...row }) => row);
    printReading({ ...reading, rows }, options.json);
  });

const bookings = fileCommand('bookings', BOOKING_FIELDS)
  .description('read court bookings: CSV, .xlsx, JSON records or iCalendar')
  .option('--zone <zone>', "the club's time zone", zoneArgument, DEFAULT_ZONE)
  .option('--from <date>', 'the first date (default: today)', dateArgument)
  .option('--to <date>', 'the last date (default: a year on)', dateArgument)
  .option('--json', 'print rows and problems as JSON, with times in UTC')
  .action(async (file, options, command) => {
    const { zone, from = wallTime(zone, Date.now()).date } = options;
    const { to = addDays(from, FILE_LIMITS.daysAhead) } = options;
    if (to < from) command.error(`--to (${to}) is before --from (${from}).`);
    const bytes = await loadFile(file, command);
    const reading = await readBookingFile(bytes, { ...choicesOf(options), zone, from, to });
    const spell = (instant: number) =>
      options.json ? new Date(instant).toISOString().replace('.000', '') : toClubIso(zone, instant);
    const rows = reading.rows.map(({ start, end, ...where }) => ({
      ...where,
      start: spell(start),
      end: spell(end),
    }));
    if (!options.json) console.log(`Bookings from ${from} to ${to}`);
    printReading({ ...reading, rows }, options.json);
  });

export const checkCommand = new Command('check')
  .description('try a file or the mail settings, without a database')
  .addCommand(members)
  .addCommand(bookings)
  .addCommand(checkMailCommand);
