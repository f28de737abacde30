import type { Courts } from '@clubmatch/contract/evenings';
import { MAX_EVENING_COURTS } from '@clubmatch/domain/evenings';
import type { Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { Select } from '@/ui/select';
import { CourtChoice } from '../courts/court-choice';
import { useCourts } from '../courts/queries';

const counts = Array.from({ length: MAX_EVENING_COURTS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type Props = { sport: Sport; value: Courts; onChange: (courts: Courts) => void };

/** The club's own courts, or just their number for an evening that is played elsewhere. */
export function CourtsField({ sport, value, onChange }: Props) {
  const { t } = useTranslation();
  const courts = (useCourts().data?.items ?? []).filter((court) => court.sport === sport);
  return (
    <>
      {courts.length > 0 && (
        <CourtChoice
          label={t('evenings.courts')}
          hint={t('evenings.courtsHint')}
          courts={courts}
          value={value.courtIds}
          onChange={(courtIds) => onChange({ courtIds, courts: courtIds.length || value.courts })}
        />
      )}
      {value.courtIds.length === 0 && (
        <Select
          dense
          label={t(courts.length > 0 ? 'evenings.orCourtCount' : 'evenings.courtCount')}
          options={counts}
          value={value.courts}
          onChange={(count) => onChange({ courtIds: [], courts: count })}
        />
      )}
    </>
  );
}
