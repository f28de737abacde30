import { BookingForm, type Court, type DayBooking } from '@clubmatch/contract/courts';
import { MAX_BOOKING_NOTE, MAX_WEEKLY_REPEATS } from '@clubmatch/domain/court-limits';
import { addDays, isDate } from '@clubmatch/domain/dates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useFormat } from '@/i18n/format';
import { DateField, TimeField } from '@/ui/date-fields';
import { FieldRow } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { CourtChoice } from './court-choice';
import { useBook, useEditBooking } from './queries';

export type Edited = { booking: DayBooking; laterWeeksToo: boolean };

type Props = {
  date: string;
  /** Without it, the form makes a new booking. */
  edited?: Edited;
  courts: Court[];
  onBooked: (date: string) => void;
  onClose: () => void;
};

export function BookingFormSheet({ date, edited, courts, onBooked, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const clientId = useClientId();
  const book = useBook();
  const edit = useEditBooking();
  const { booking, laterWeeksToo } = edited ?? {};
  const form = useSchemaForm(() => BookingForm, {
    courtIds: booking?.courtIds ?? [],
    date: booking?.start.slice(0, 10) ?? date,
    from: booking ? format.time(booking.start) : '19:00',
    to: booking ? format.time(booking.end) : '20:00',
    weeks: booking && laterWeeksToo ? booking.weeks : 1,
    note: booking?.note ?? '',
  });

  const typedDate = useWatch({ control: form.control, name: 'date' });
  const lastDate = (week: number) =>
    format.date(addDays(isDate(typedDate) ? typedDate : date, 7 * week));
  const repeats = Array.from({ length: MAX_WEEKLY_REPEATS }, (_, week) => ({
    value: week + 1,
    label:
      week === 0
        ? t('courts.bookings.once')
        : t('courts.bookings.weekly', { date: lastDate(week) }),
  }));

  const submit = form.submit(
    async ({ to, ...values }) => {
      // A clock has no 24:00, so that is how the end of the day is entered.
      const typed = { ...values, to: to === '00:00' ? '24:00' : to };
      if (booking) await edit.run({ ...typed, id: booking.id, laterWeeksToo });
      else await clientId.send((id) => book.run({ ...typed, id }));
      onBooked(values.date);
    },
    { booking_ends_before_start: 'to' },
  );

  return (
    <FormSheet
      title={t(booking ? 'courts.bookings.edit' : 'courts.bookings.add')}
      form={form}
      action={book}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormValue form={form} name="courtIds">
        {(field) => <CourtChoice {...field} courts={courts} label={t('courts.bookings.courts')} />}
      </FormValue>
      <FormValue form={form} name="date">
        {(field) => <DateField {...field} label={t('courts.bookings.date')} />}
      </FormValue>
      <FieldRow>
        {(['from', 'to'] as const).map((name) => (
          <FormValue key={name} form={form} name={name}>
            {(field) => <TimeField {...field} grow label={t(`courts.bookings.${name}`)} />}
          </FormValue>
        ))}
      </FieldRow>
      {(!booking || laterWeeksToo || booking.weeks === 1) && (
        <FormValue form={form} name="weeks">
          {(field) => <Select {...field} label={t('courts.bookings.repeat')} options={repeats} />}
        </FormValue>
      )}
      <FormText
        form={form}
        name="note"
        label={t('courts.bookings.note')}
        maxLength={MAX_BOOKING_NOTE}
      />
    </FormSheet>
  );
}
