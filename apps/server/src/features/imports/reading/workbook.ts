import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { FileRefused } from './reading';
import { addRow, type Sheet, type SheetRow } from './sheet';
import { tidy } from './text';

/** An .xlsx is a zip; an .xls, or an .xlsx with a password, is a compound file. */
export const isWorkbook = (bytes: Uint8Array) =>
  ['504b0304', 'd0cf11e0'].includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'));

/** The workbook's XML parts, uncompressed. No part unpacks to more than the size it declares. */
function unpackWithinLimit(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter(part) {
      if (!/\.(xml|rels)$/.test(part.name)) return false;
      size += Math.max(part.originalSize, part.size);
      if (size > FILE_LIMITS.unpackedBytes) throw new FileRefused('workbook_too_large');
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}

/** Excel keeps a time of day as a moment on day zero of its 1900 or 1904 calendar. */
const DAY_ZERO = /^(1899-12-3[01]|1900-01-01|1904-01-0[12]) /;

function cellText(cell: unknown): string {
  if (typeof cell === 'string') return tidy(cell);
  if (typeof cell === 'number' || typeof cell === 'boolean') return String(cell);
  if (!(cell instanceof Date)) return '';
  // Excel's fractions of a day fall just short of the second they stand for.
  const moment = new Date(Math.round(cell.getTime() / 1000) * 1000);
  if (Number.isNaN(moment.getTime())) return '#VALUE!';
  return moment.toISOString().slice(0, 16).replace('T', ' ').replace(DAY_ZERO, '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(new Blob([Buffer.from(unpackWithinLimit(bytes))]));
    return sheets.map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => addRow(rows, { line: index + 1, cells: cells.map(cellText) }));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('workbook_unreadable');
  }
}
