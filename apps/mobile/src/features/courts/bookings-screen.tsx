import type { DayBooking } from '@clubmatch/contract/courts';
import { addDays, isDate } from '@clubmatch/domain/dates';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button, IconButton } from '@/ui/button';
import { DateField } from '@/ui/date-fields';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { space } from '@/ui/theme';
import { BookingFormSheet, type Edited } from './booking-form-sheet';
import { BookingSheet } from './booking-sheet';
import { BookingSources, Freshness } from './booking-sources';
import { CourtTimeline } from './court-timeline';
import { useCourtDay } from './queries';

/** Leaves room for the field's label. */
const besideInput = { marginTop: space.xl };

export function BookingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useState(format.today);
  const [shown, setShown] = useState<DayBooking>();
  const [form, setForm] = useState<{ edited?: Edited }>();
  const query = useCourtDay(date);
  const courts = query.data?.courts ?? [];

  return (
    <Screen
      wide
      title={t('courts.bookings.title')}
      back="/admin"
      onRefresh={query.refresh}
      footer={
        <Button
          icon={Plus}
          label={t('courts.bookings.add')}
          disabled={courts.length === 0}
          onPress={() => setForm({})}
        />
      }
    >
      <Row align="flex-start">
        <IconButton
          icon={ChevronLeft}
          label={t('courts.bookings.previous')}
          onPress={() => setDate(addDays(date, -1))}
          style={besideInput}
        />
        <Column grow>
          <DateField
            label={t('courts.bookings.date')}
            value={date}
            onChange={(typed) => isDate(typed) && setDate(typed)}
          />
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('courts.bookings.next')}
          onPress={() => setDate(addDays(date, 1))}
          style={besideInput}
        />
      </Row>
      <Loaded query={query}>
        {(day) =>
          day.courts.length === 0 ? (
            <EmptyState
              icon={LandPlot}
              title={t('courts.admin.emptyTitle')}
              message={t('courts.admin.emptyMessage')}
              action={{ label: t('courts.admin.add'), onPress: () => router.push('/admin/courts') }}
            />
          ) : (
            <>
              {date >= format.today() && <Freshness day={day} />}
              <BookingSources day={day} />
              <CourtTimeline date={date} day={day} onPress={setShown} />
            </>
          )
        }
      </Loaded>
      {form && (
        <BookingFormSheet
          date={date}
          edited={form.edited}
          courts={courts}
          onClose={() => setForm(undefined)}
          onBooked={(booked) => {
            setDate(booked);
            setForm(undefined);
          }}
        />
      )}
      {shown && (
        <BookingSheet
          booking={shown}
          courts={courts}
          onEdit={(laterWeeksToo) => {
            setShown(undefined);
            setForm({ edited: { booking: shown, laterWeeksToo } });
          }}
          onClose={() => setShown(undefined)}
        />
      )}
    </Screen>
  );
}
