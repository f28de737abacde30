import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { FileRefused } from './reading';
import type { Table } from './table';
import { lineCounter, tidy } from './text';

/** Named one by one, so that `{"errors": []}` is never read as a day without bookings. */
const LIST_KEYS = ['bookings', 'reservations', 'reserveringen', 'records', 'items', 'data'];

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** One page of several would leave the courts on the others looking free. */
const hasNextPage = (json: unknown, listed: number): boolean =>
  isObject(json) &&
  Object.entries(json).some(([key, value]) => {
    if (/^(links|meta|pagination|paging)$/.test(key)) return hasNextPage(value, listed);
    if (/^total(_?(count|items|records|results))?$/i.test(key)) return Number(value) > listed;
    if (/^(total_?pages|last_?page|page_?count)$/i.test(key)) return Number(value) > 1;
    return /^(next|has_?(more|next))/i.test(key) && Boolean(value);
  });

/** What a service says went wrong, where it answers with an empty list and an error beside it. */
function errorIn(json: unknown): string | undefined {
  if (!isObject(json) || Array.isArray(json)) return undefined;
  const fields = Object.fromEntries(Object.entries(json).map(([k, v]) => [k.toLowerCase(), v]));
  const [error] = [fields.error, fields.errors].flat().filter(Boolean);
  const hasError = isObject(error) ? Object.values(error).some(Boolean) : Boolean(error);
  const failed =
    hasError ||
    [fields.success, fields.ok, fields.status].includes(false) ||
    /^(error|fail|unauthori|[45]\d\d$)/i.test(valueText(fields.status));
  const words = [isObject(error) ? error.message : error, fields.message];
  return failed ? tidy(words.find((each) => typeof each === 'string') ?? '') : undefined;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = /position (\d+)/.exec(String(error))?.[1];
    throw new FileRefused('json_invalid', '', position ? lineCounter(text)(+position) : null);
  }
}

/** The line on which each item of the list starts, which `JSON.parse` does not tell. */
function itemLines(text: string, listKey: string | undefined): number[] {
  const lineAt = lineCounter(text);
  const listDepth = listKey ? 2 : 1;
  const lines: number[] = [];
  let depth = 0;
  let inList = !listKey;
  for (const { 0: token, index } of text.matchAll(/"(?:[^"\\]+|\\.)*"|[[\]{}]|[\w.+-]+/g)) {
    if (token === ']' || token === '}') {
      depth -= 1;
      continue;
    }
    if (inList && depth === listDepth) lines.push(lineAt(index));
    if (token === '[' || token === '{') depth += 1;
    else if (listKey && depth === 1) inList = token === `"${listKey}"`;
  }
  return lines;
}

function valueText(value: unknown): string {
  const plain = isObject(value) ? value.name : value;
  return ['string', 'number', 'boolean'].includes(typeof plain) ? tidy(String(plain)) : '';
}

/** A JSON list of records as a table, with the keys as its headings. */
export function readRecords(text: string): Table {
  const json = parse(text);
  const error = errorIn(json);
  if (error !== undefined) throw new FileRefused('json_error', error);
  const listKey = LIST_KEYS.find((key) => isObject(json) && Array.isArray(json[key]));
  const list = listKey && isObject(json) ? json[listKey] : json;
  if (!Array.isArray(list) || hasNextPage(json, list.length)) throw new FileRefused('json_invalid');
  if (list.length > FILE_LIMITS.rows) throw new FileRefused('too_many_rows');

  const records = list.map((item: unknown) => (isObject(item) ? item : {}));
  const titles = [...new Set(records.flatMap((record) => Object.keys(record)))];
  if (titles.length > FILE_LIMITS.columns) throw new FileRefused('too_many_columns');
  const lines = itemLines(text, listKey);
  return {
    sheets: [],
    sheet: null,
    titles,
    rows: records.map((record, index) => ({
      line: lines[index] ?? 1,
      cells: titles.map((title) => valueText(record[title])),
    })),
  };
}
