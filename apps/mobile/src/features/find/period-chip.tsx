import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chip, ChipChoice } from '@/ui/chip';
import { FieldRow } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { DayField } from '../plans/day-field';
import { type PeriodChoice, datesOf, periodOf, presets } from '../plans/periods';

type Props = { value: PeriodChoice; onChange: (choice: PeriodChoice) => void };

export function PeriodChip({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const today = format.today();
  const { first, last } = datesOf(periodOf(value, today), today);
  const preset = typeof value === 'string' ? value : null;
  const shown = preset
    ? t(`find.periods.${preset}`)
    : first === last
      ? format.day(first)
      : `${format.dayMonth(first)} – ${format.dayMonth(last)}`;

  return (
    <>
      <Chip
        label={shown}
        aria-label={`${t('find.period')}: ${shown}`}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('find.period')}
        open={open}
        onClose={close}
        footer={<Button label={t('app.done')} onPress={close} />}
      >
        <ChipChoice
          label={t('find.period')}
          options={presets.map((each) => ({ value: each, label: t(`find.periods.${each}`) }))}
          value={preset}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
        <FieldRow>
          <DayField
            days={MAX_DAYS_AHEAD}
            label={t('availability.firstDate')}
            value={first}
            onChange={(date) => onChange({ first: date, last: date > last ? date : last })}
          />
          <DayField
            days={MAX_DAYS_AHEAD}
            label={t('availability.lastDate')}
            value={last}
            onChange={(date) => onChange({ first: date < first ? date : first, last: date })}
          />
        </FieldRow>
      </Sheet>
    </>
  );
}
