import type { BookingField, FileChoices, MemberField } from '@clubmatch/domain/imports';
import { wallTime } from '@clubmatch/domain/zone';
import { importRange } from './booking-import';
import { readBookingFile, readMemberFile } from './reading/isolated';

interface ClubClock {
  zone: string;
  now: Date;
}

/** A file as an admin or the operator hands it in: in base64, with their choices about it. */
export interface Upload<Field extends string> extends FileChoices<Field> {
  content: string;
}

const bytesOf = ({ content }: Upload<string>) => Buffer.from(content, 'base64');
const choicesIn = <Field extends string>({ columns, dateOrder, sheet }: Upload<Field>) => ({
  columns,
  dateOrder,
  sheet,
});

export const readMemberUpload = ({ zone, now }: ClubClock, upload: Upload<MemberField>) =>
  readMemberFile(bytesOf(upload), { ...choicesIn(upload), today: wallTime(zone, now).date });

export const readBookingUpload = (club: ClubClock, upload: Upload<BookingField>) =>
  readBookingFile(bytesOf(upload), { ...choicesIn(upload), ...importRange(club) });
