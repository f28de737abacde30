import type { BookingOptions, BookingReading, Findings } from './booking';
import { BOOKING_VOCABULARY } from './booking-columns';
import { readBookingRows } from './booking-rows';
import { readCalendar } from './calendar';
import { layOut } from './layout';
import { FileRefused, refusedReading } from './reading';
import { readRecords } from './records';
import { openSource } from './source';
import { findTable } from './table';

const found = ({ rows, problems, mentions }: Findings) => ({
  rows,
  mentions: [...mentions.values()],
  problems: problems.sort((a, b) => a.line - b.line),
  refusal: null,
});

/** Reads the bookings within a range of dates from delimited text, a workbook, JSON or iCalendar. */
export async function readBookings(
  bytes: Uint8Array,
  options: BookingOptions,
): Promise<BookingReading> {
  let layout = null;
  try {
    const source = await openSource(bytes);
    if (source.format === 'calendar') {
      return { ...found(readCalendar(source.text, options)), layout };
    }
    if (source.format === 'sheets' && options.wholeOnly)
      throw new FileRefused('format_unsupported');
    const table =
      source.format === 'records'
        ? readRecords(source.text)
        : findTable(source.sheets, BOOKING_VOCABULARY, options.sheet);
    if (source.format === 'records' && table.rows.length === 0) {
      return { rows: [], problems: [], layout, refusal: null };
    }
    const laidOut = layOut(table, BOOKING_VOCABULARY, options.columns);
    layout = laidOut.layout;
    if (laidOut.question) throw laidOut.question;
    return { ...found(readBookingRows(table, layout, options)), layout };
  } catch (error) {
    return refusedReading(error, layout);
  }
}
