import { FILE_LIMITS } from '@clubmatch/domain/imports';
import { zipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { readBookingFile, readMemberFile } from './isolated';

const read = (bytes: Uint8Array) => readMemberFile(bytes, { today: '2027-01-06' });
const list = Buffer.from('12345678;Sanne');

afterEach(() => vi.useRealTimers());

test('a file past the size limit is refused unread', async () => {
  expect((await read(Buffer.alloc(FILE_LIMITS.bytes + 1))).refusal?.code).toBe('file_too_large');
});

test('a workbook that unpacks to gigabytes is refused before it is unpacked', async () => {
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': Buffer.alloc(2e6) }, { level: 0 }));
  const directory = zip.lastIndexOf('PK\x01\x02');
  zip.writeUInt16LE(8, directory + 10);
  zip.writeUInt32LE(2e9, directory + 24);
  expect((await read(zip)).refusal?.code).toBe('workbook_too_large');
});

test('a file that never finishes is stopped at the time limit, and the next one is read', async () => {
  const endlessZone = `BEGIN:VCALENDAR\nBEGIN:VTIMEZONE\nTZID:Never\nBEGIN:STANDARD
DTSTART:19700101T000000\nTZOFFSETFROM:+0100\nTZOFFSETTO:+0100\nRRULE:FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30
END:STANDARD\nEND:VTIMEZONE\nBEGIN:VEVENT\nSUMMARY:A\nDTSTART;TZID=Never:20270320T090000
DURATION:PT1H\nEND:VEVENT\nEND:VCALENDAR`;
  await read(list);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const range = { zone: 'UTC', from: '2027-03-01', to: '2027-03-31' };
  const endless = readBookingFile(Buffer.from(endlessZone), range);
  await vi.advanceTimersByTimeAsync(FILE_LIMITS.readSeconds * 1000);
  vi.useRealTimers();
  expect((await endless).refusal?.code).toBe('file_too_complex');
  expect((await read(list)).rows).toEqual([{ number: '12345678', name: 'Sanne' }]);
});
