import type { CourtDay, DayBooking } from '@clubmatch/contract/courts';
import { addDays, isDate } from '@clubmatch/domain/dates';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { DateField } from '@/ui/date-fields';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { BookingSheet } from './booking-sheet';
import { CourtTimeline } from './court-timeline';
import { NewBookingSheet } from './new-booking-sheet';
import { useCourtDay, useVouch } from './queries';

export function BookingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useState(format.today);
  const [open, setOpen] = useState<DayBooking | 'new'>();
  const query = useCourtDay(date);
  const courts = query.data?.courts ?? [];
  const close = () => setOpen(undefined);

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
          onPress={() => setOpen('new')}
        />
      }
    >
      <Row align="flex-end">
        <IconButton
          icon={ChevronLeft}
          label={t('courts.bookings.previous')}
          onPress={() => setDate(addDays(date, -1))}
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
              <CourtTimeline date={date} day={day} onPress={setOpen} />
            </>
          )
        }
      </Loaded>
      {open === 'new' && (
        <NewBookingSheet
          date={date}
          courts={courts}
          onClose={close}
          onBooked={(booked) => {
            setDate(booked);
            close();
          }}
        />
      )}
      {open && open !== 'new' && (
        <BookingSheet
          booking={open}
          courtName={courts.find(({ id }) => id === open.courtId)?.name ?? ''}
          onClose={close}
        />
      )}
    </Screen>
  );
}

/** Whether members can rely on this day, and the three ways to make it so. */
function Freshness({ day: { courts, updatedAt } }: { day: CourtDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const vouch = useVouch();
  return (
    <Column gap="xs">
      {updatedAt && courts.every(({ fresh }) => fresh) ? (
        <Banner
          tone="good"
          message={t('courts.bookings.fresh', { when: format.recent(updatedAt) })}
        />
      ) : (
        <Banner tone="caution" message={t('courts.bookings.stale')} />
      )}
      <Row wrap gap="xs">
        <Chip
          icon={CircleCheck}
          label={t('courts.bookings.vouch')}
          disabled={vouch.blocked || vouch.busy}
          onPress={() => vouch.attempt(undefined, () => toast(t('courts.bookings.vouched')))}
        />
        <Chip
          icon={Upload}
          label={t('courts.bookings.import')}
          onPress={() => router.push('/admin/import/bookings')}
        />
        <Chip
          icon={RefreshCw}
          label={t('courts.bookings.feed')}
          onPress={() => router.push('/admin/feed')}
        />
      </Row>
    </Column>
  );
}
