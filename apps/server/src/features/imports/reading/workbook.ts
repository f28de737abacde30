import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { fillMergedCells, partText } from './merged-cells';
import { FileRefused } from './reading';
import { addRow, type Sheet, type SheetRow } from './sheet';
import { tidy } from './text';

/** An .xlsx is a zip; an .xls, or an .xlsx with a password, is a compound file. */
export const isWorkbook = (bytes: Uint8Array) =>
  ['504b0304', 'd0cf11e0'].includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'));

/** The workbook's XML parts, uncompressed. No part unpacks to more than the size it declares. */
function unpackWithinLimit(bytes: Uint8Array): Unzipped {
  let size = 0;
  return unzipSync(bytes, {
    filter(part) {
      if (!/\.(xml|rels)$/.test(part.name)) return false;
      size += Math.max(part.originalSize, part.size);
      if (size > FILE_LIMITS.unpackedBytes) throw new FileRefused('workbook_too_large');
      return true;
    },
  });
}

/** read-excel-file knows only "1" for the 1904 calendar, where XML also allows "true". */
function repack(parts: Unzipped): Blob {
  const workbook = partText(parts, 'xl/workbook.xml').replace(
    /\b(date1904=["'])true/,
    (_, start) => `${start}1`,
  );
  const packed = zipSync({ ...parts, 'xl/workbook.xml': strToU8(workbook) }, { level: 0 });
  return new Blob([Buffer.from(packed)]);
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
    const parts = unpackWithinLimit(bytes);
    return (await readXlsxFile(repack(parts))).map(({ sheet, data }, position) => {
      const grid = data.map((cells) => cells.map(cellText));
      fillMergedCells(grid, parts, position);
      const rows: SheetRow[] = [];
      grid.forEach((cells, index) => addRow(rows, { line: index + 1, cells }));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('workbook_unreadable');
  }
}
