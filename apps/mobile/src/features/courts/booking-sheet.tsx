import type { DayBooking } from '@clubmatch/contract/courts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useUnbook } from './queries';

type Props = { booking: DayBooking; courtName: string; onClose: () => void };

export function BookingSheet({ booking, courtName, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const unbook = useUnbook();

  async function askToRemove(laterWeeksToo: boolean) {
    const sure = await confirm({
      title: t('courts.bookings.removeTitle'),
      message: t('courts.bookings.removeMessage'),
      confirmLabel: t('app.remove'),
      danger: true,
    });
    if (sure) await unbook.attempt({ id: booking.id, laterWeeksToo }, onClose);
  }

  const removal = { variant: 'danger', disabled: unbook.blocked || unbook.busy } as const;
  return (
    <Sheet title={courtName} onClose={onClose}>
      <Text variant="heading">{`${format.day(booking.start)} · ${format.range(booking.start, booking.end)}`}</Text>
      {booking.note ? <Text>{booking.note}</Text> : null}
      <Text color="muted">{t(`courts.bookings.source.${booking.source}`)}</Text>
      {booking.source === 'manual' && (
        <>
          <OfflineNote action={unbook} />
          <Button
            {...removal}
            label={t('courts.bookings.remove')}
            onPress={() => askToRemove(false)}
          />
          {booking.repeats && (
            <Button
              {...removal}
              label={t('courts.bookings.removeLater')}
              onPress={() => askToRemove(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
