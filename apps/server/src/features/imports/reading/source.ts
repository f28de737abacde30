import { readDelimited } from './delimited';
import { FileRefused } from './reading';
import type { Sheet } from './sheet';
import { decodeText } from './text';
import { isWorkbook, readWorkbook } from './workbook';

type Source =
  | { format: 'sheets'; sheets: Sheet[] }
  | { format: 'records'; text: string }
  | { format: 'calendar'; text: string };

/** A calendar may fold a line inside a letter's bytes (RFC 5545, 3.1). The fold moves behind them. */
function mendFolds(bytes: Uint8Array): Uint8Array {
  const raw = Buffer.from(bytes).toString('latin1');
  if (!/^[^a-z]{0,20}BEGIN:VCALENDAR/i.test(raw)) return bytes;
  return Buffer.from(raw.replace(/(\r?\n[ \t])([\x80-\xbf]+)/g, '$2$1'), 'latin1');
}

/** Tells a file's format by its content: names and content types are too often wrong. */
export async function openSource(bytes: Uint8Array): Promise<Source> {
  if (isWorkbook(bytes)) return { format: 'sheets', sheets: await readWorkbook(bytes) };
  const text = decodeText(mendFolds(bytes));
  const opening = text.trimStart();
  if (!opening) throw new FileRefused('file_empty');
  if (/^BEGIN:VCALENDAR/i.test(opening)) return { format: 'calendar', text };
  if (/^(\{|\[\s*([{\]]|$))/.test(opening)) return { format: 'records', text };
  if (/^(<[!?a-z]|%PDF)/i.test(opening)) throw new FileRefused('format_unsupported');
  return { format: 'sheets', sheets: [readDelimited(text)] };
}
