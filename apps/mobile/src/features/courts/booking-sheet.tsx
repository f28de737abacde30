import type { Court, DayBooking } from '@clubmatch/contract/courts';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useUnbook } from './queries';

type Props = {
  booking: DayBooking;
  courts: Court[];
  onEdit: (laterWeeksToo: boolean) => void;
  onClose: () => void;
};

/** A booking on all its courts. To take one court off it, an admin edits it. */
export function BookingSheet({ booking, courts, onEdit, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const unbook = useUnbook();
  const [extent, setExtent] = useState<'thisWeek' | 'laterWeeks'>('thisWeek');
  const laterWeeksToo = extent === 'laterWeeks';
  const names = format.list(
    courts.filter(({ id }) => booking.courtIds.includes(id)).map((one) => courtLabel(one, courts)),
  );

  async function askToRemove() {
    const sure = await confirm({
      title: t('courts.bookings.removeTitle'),
      message: t('courts.bookings.removeMessage', { courts: names }),
      confirmLabel: t('app.remove'),
      danger: true,
    });
    if (sure) await unbook.attempt({ id: booking.id, laterWeeksToo, allCourts: true }, onClose);
  }

  return (
    <Sheet title={names} onClose={onClose}>
      <Text variant="heading">{`${format.day(booking.start)} · ${format.range(booking.start, booking.end)}`}</Text>
      {booking.note ? <Text>{booking.note}</Text> : null}
      <Text color="muted">{t(`courts.bookings.source.${booking.source}`)}</Text>
      {booking.source === 'manual' && (
        <>
          {booking.weeks > 1 && (
            <Segmented
              label={t('courts.bookings.whichWeeks')}
              options={(['thisWeek', 'laterWeeks'] as const).map((value) => ({
                value,
                label: t(`courts.bookings.${value}`),
              }))}
              value={extent}
              onChange={setExtent}
            />
          )}
          <OfflineNote action={unbook} />
          <Button
            variant="secondary"
            label={t('courts.bookings.edit')}
            disabled={unbook.blocked}
            onPress={() => onEdit(laterWeeksToo)}
          />
          <Button
            variant="danger"
            label={t(laterWeeksToo ? 'courts.bookings.removeLater' : 'courts.bookings.remove')}
            disabled={unbook.blocked || unbook.busy}
            onPress={askToRemove}
          />
        </>
      )}
    </Sheet>
  );
}
