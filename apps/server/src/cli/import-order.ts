/** What the import commands share. */
import { createInterface } from 'node:readline/promises';
import type { FileFindings } from '@clubmatch/contract/import-files';
import type { Losses } from '@clubmatch/contract/member-imports';
import { Option } from '@commander-js/extra-typings';
import type { Upload } from '../features/imports/uploads';
import type { ClubScope } from '../platform/database/scopes';
import { problemLine } from './file-problems';

export interface Order<Field extends string> extends Upload<Field> {
  club: string | undefined;
  skipBadRows: boolean | undefined;
}

export const skipOption = () => new Option('--skip-bad-rows', 'import the rows that can be read');
export const yesOption = () => new Option('--yes', 'do not ask before anybody is shut out');

export const clockOf = ({ zone, now }: ClubScope) => Promise.resolve({ zone, now });

function listLines<Item>(list: { count: number; items: Item[] }, line: (item: Item) => string) {
  const unlisted = list.count - list.items.length;
  return [...list.items.map(line), ...(unlisted > 0 ? [`And ${unlisted} more.`] : [])];
}

export const problemLines = ({ problems }: FileFindings) => listLines(problems, problemLine);

/** A bad row stops the import, unless the operator said to skip it. */
export function requireReadable(report: FileFindings, { skipBadRows }: Order<string>): void {
  if (report.refusal) throw new Error(problemLine(report.refusal));
  if (report.problems.rowsLeftOut === 0 || skipBadRows) return;
  const advice = 'Nothing was imported. Correct these lines, or add --skip-bad-rows.';
  throw new Error([advice, ...problemLines(report)].join('\n'));
}

function printList(title: string, lines: string[]): void {
  if (lines.length > 0) console.log([title, ...lines].join('\n  '));
}

export function printPlans(title: string, plans: Losses['plansEnding']): void {
  const lines = listLines(plans, ({ kind, sport, start, players }) => {
    const when = start ? ` on ${start.slice(0, 10)} at ${start.slice(11, 16)}` : '';
    return `A ${sport} ${kind}${when}: ${players.join(', ')}`;
  });
  printList(title, lines);
}

export function printLosses({ shutOut, plansEnding }: Losses): void {
  const fate = {
    inactive: 'becomes inactive',
    junior: "is a junior, and needs a guardian's consent",
  };
  const lines = listLines(shutOut, (each) => `${each.name} (${each.number}) ${fate[each.becomes]}`);
  printList('This shuts out:', lines);
  printPlans('These plans end:', plansEnding);
}

/** Only somebody at a terminal can be asked. A script has the same lists in its output. */
export async function agreeTo({ shutOut }: Losses, yes: boolean | undefined): Promise<void> {
  if (shutOut.count === 0 || yes || !process.stdin.isTTY) return;
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question('Go ahead? (yes/no) ').finally(() => terminal.close());
  if (!/^y(es)?$/i.test(answer.trim())) throw new Error('Nothing was changed.');
}
