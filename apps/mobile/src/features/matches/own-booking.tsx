import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/ui/button';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { useRecordCourt } from './queries';

type Props = { matchId: string; court: { id: string; name: string } };

/** The club's bookings carry no names, so only the players know whether one is theirs. */
export function OwnBookingQuestion({ matchId, court }: Props) {
  const { t } = useTranslation();
  const record = useRecordCourt();
  const answer = (courtId: string | null) => ({
    disabled: record.blocked || record.busy,
    onPress: () => record.attempt({ id: matchId, courtId }),
  });
  return (
    <>
      <Text variant="label">{t('plans.ownBooking.question', { court: court.name })}</Text>
      <OfflineNote action={record} />
      <ButtonRow>
        <Button grow variant="secondary" label={t('plans.ownBooking.no')} {...answer(null)} />
        <Button grow label={t('plans.ownBooking.yes')} {...answer(court.id)} />
      </ButtonRow>
    </>
  );
}
