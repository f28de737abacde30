/** The arguments of every command that reads a club's file. */
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { isDate } from '@clubmatch/domain/dates';
import {
  DATE_ORDERS,
  FILE_LIMITS,
  type ChosenColumns,
  type FileChoices,
} from '@clubmatch/domain/imports';
import { Command, InvalidArgumentError, Option } from '@commander-js/extra-typings';

export function dateArgument(text: string): string {
  if (!isDate(text)) throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
  return text;
}

export function fileCommand<Field extends string>(name: string, fields: readonly Field[]) {
  const noColumns: ChosenColumns<Field> = {};
  const addColumn = (text: string, columns: typeof noColumns) => {
    const [, fieldName, position] = /^(\w+)=([1-9]\d*|none)$/.exec(text) ?? [];
    const field = fields.find((each) => each === fieldName);
    if (!field) throw new InvalidArgumentError(`Write FIELD=N, with one of: ${fields.join(', ')}.`);
    return { ...columns, [field]: position === 'none' ? null : Number(position) - 1 };
  };
  return new Command(name)
    .argument('<file>')
    .addOption(
      new Option('--column <field=n>', `which column, from 1 or "none", is: ${fields.join(', ')}`)
        .argParser(addColumn)
        .default(noColumns, 'recognised'),
    )
    .addOption(new Option('--dates <order>', 'how to read 04-03-2027').choices(DATE_ORDERS))
    .option('--sheet <name>', 'which sheet of a workbook');
}

export const choicesOf = <Field extends string>(options: {
  column: ChosenColumns<Field>;
  dates?: FileChoices<Field>['dateOrder'];
  sheet?: string;
}): FileChoices<Field> => ({
  columns: options.column,
  dateOrder: options.dates,
  sheet: options.sheet,
});

/** Reads at most one byte past the limit, which is enough for the reader to refuse the file. */
export async function loadFile(path: string, command: Pick<Command, 'error'>): Promise<Buffer> {
  try {
    return await buffer(createReadStream(path, { end: FILE_LIMITS.bytes }));
  } catch (error) {
    return command.error(`Cannot read ${path}: ${error instanceof Error ? error.message : ''}`);
  }
}
