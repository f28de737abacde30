import type { BookingPlace } from '@clubmatch/contract/courts';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { useSetBookingPlace } from './queries';

type Props = {
  value: BookingPlace | null;
  onAnswered: (place: BookingPlace) => void;
  onClose: () => void;
};

/** Asks where courts are booked, which decides whether a court without a booking here is free. */
export function BookingPlaceSheet({ value, onAnswered, onClose }: Props) {
  const { t } = useTranslation();
  const action = useSetBookingPlace();
  return (
    <Sheet title={t('courts.place.question')} onClose={onClose}>
      <RowGroup>
        {(['elsewhere', 'here'] as const).map((bookedAt) => (
          <ListRow
            key={bookedAt}
            title={t(`courts.place.${bookedAt}`)}
            subtitle={t(`courts.place.${bookedAt}Hint`)}
            trailing={
              bookedAt === value ? (
                <Badge tone="good" label={t('courts.place.chosen')} />
              ) : undefined
            }
            disabled={action.blocked || action.busy}
            onPress={() => action.attempt({ bookedAt }, () => onAnswered(bookedAt))}
          />
        ))}
      </RowGroup>
      <OfflineNote action={action} />
    </Sheet>
  );
}
