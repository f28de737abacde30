import { DAY_HOURS, SLOT_MINUTES } from '@clubmatch/domain/slots';
import { useTranslation } from 'react-i18next';
import { TimeField } from '@/ui/date-fields';
import { FieldRow } from '@/ui/field';

type Hours = { from: string; to: string };

export function HoursFields({
  value,
  onChange,
}: {
  value: Hours;
  onChange: (hours: Hours) => void;
}) {
  const { t } = useTranslation();
  const range = { grow: true, step: SLOT_MINUTES, min: DAY_HOURS.from, max: DAY_HOURS.to };
  const error = value.to <= value.from ? t('refusals.ends_before_start') : undefined;
  return (
    <FieldRow>
      <TimeField
        {...range}
        label={t('availability.from')}
        value={value.from}
        onChange={(from) => onChange({ ...value, from })}
      />
      <TimeField
        {...range}
        label={t('availability.to')}
        value={value.to}
        error={error}
        onChange={(to) => onChange({ ...value, to })}
      />
    </FieldRow>
  );
}
