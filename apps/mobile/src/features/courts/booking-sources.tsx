import type { CourtDay } from '@clubmatch/contract/courts';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';
import { BookingPlaceSheet } from './booking-place-sheet';
import { useMarkUpToDate } from './queries';

const isFresh = ({ courts }: CourtDay) => courts.every(({ fresh }) => fresh);

/** Whether members can rely on this day. */
export function Freshness({ day }: { day: CourtDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!isFresh(day)) return <Banner tone="caution" message={t('courts.bookings.stale')} />;
  const message =
    day.bookedAt === 'here' || !day.updatedAt
      ? t('courts.bookings.alwaysFresh')
      : t('courts.bookings.fresh', { when: format.recent(day.updatedAt) });
  return <Banner tone="good" message={message} />;
}

/** Where the club's bookings come from, and the ways to bring them up to date. */
export function BookingSources({ day }: { day: CourtDay }) {
  const { t } = useTranslation();
  const markUpToDate = useMarkUpToDate();
  const [asking, setAsking] = useState(false);
  const elsewhere = day.bookedAt !== 'here';
  const close = () => setAsking(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Upload}
          title={t('courts.bookings.import')}
          onPress={() => router.push('/admin/import/bookings')}
        />
        {elsewhere && (
          <ListRow
            icon={RefreshCw}
            title={t('courts.bookings.feed')}
            onPress={() => router.push('/admin/feed')}
          />
        )}
        {(elsewhere || !isFresh(day)) && (
          <ListRow
            icon={CircleCheck}
            title={t('courts.bookings.vouch')}
            subtitle={t('courts.bookings.vouchHint')}
            trailing={null}
            disabled={markUpToDate.blocked || markUpToDate.busy}
            onPress={() =>
              markUpToDate.attempt(undefined, () => toast(t('courts.bookings.vouched')))
            }
          />
        )}
        <ListRow
          icon={MapPin}
          title={t('courts.place.question')}
          subtitle={t(`courts.place.${day.bookedAt ?? 'elsewhere'}`)}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {asking && <BookingPlaceSheet value={day.bookedAt} onAnswered={close} onClose={close} />}
    </>
  );
}
