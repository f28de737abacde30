import type { Person } from '@clubmatch/contract/fields';
import type { Sport } from '@clubmatch/domain/sports';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { ClubmatePicker } from '../clubmates/clubmate-picker';

type Props = { sport: Sport; value: Person | undefined; onChange: (partner?: Person) => void };

/** Whom to bring to one game of doubles: one's duo partner, any other clubmate, or nobody. */
export function PartnerChoice({ sport, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  function choose(partner: Person) {
    setChoosing(false);
    onChange(partner);
  }
  return (
    <Row>
      {value ? (
        <Chip
          selected
          label={t('duos.withPartner', { name: format.name(value) })}
          onPress={() => onChange()}
        />
      ) : (
        <Chip icon={UserPlus} label={t('duos.bringPartner')} onPress={() => setChoosing(true)} />
      )}
      {choosing && (
        <ClubmatePicker
          title={t('duos.bringPartner')}
          sport={sport}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
