import type { SeriesPlan } from '@clubmatch/contract/series';
import { isDate, weekdayOf } from '@clubmatch/domain/dates';
import { START_STEP_MINUTES } from '@clubmatch/domain/moments';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { DateField, TimeField } from '@/ui/date-fields';
import { Field, FieldRow } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { Switch } from '@/ui/toggles';
import { useRhythm } from './rhythm';

export type Schedule = Omit<SeriesPlan, 'name'>;

export const START_TIMES = { step: START_STEP_MINUTES, min: '07:00', max: '22:00' };

const REPEATS = ['once', 'week', 'fortnight'] as const;

type Props = {
  value: Schedule;
  onChange: (changes: Partial<Schedule>) => void;
  errors: Partial<Record<keyof Schedule, { message?: string }>>;
  /** Whether a single date is one of the choices. */
  once?: boolean;
  /** For a series that exists: its first date is then the one from which the change holds. */
  changing?: boolean;
};

/** When a group or a club evening plays. */
export function ScheduleFields({ value, onChange, errors, once, changing }: Props) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const rhythm = useRhythm();
  const { firstDate, lastDate, everyWeeks, time } = value;
  const weekday = isDate(firstDate) && weekdayOf(firstDate);
  return (
    <>
      <FieldRow>
        <DateField
          grow
          label={t(changing ? 'series.from' : 'series.firstDate')}
          min={today}
          value={firstDate}
          error={errors.firstDate?.message}
          onChange={(date) => onChange({ firstDate: date })}
        />
        <TimeField
          grow
          {...START_TIMES}
          label={t('series.time')}
          value={time}
          error={errors.time?.message}
          onChange={(chosen) => onChange({ time: chosen })}
        />
      </FieldRow>
      <Field
        label={t('series.repeat')}
        hint={everyWeeks && weekday !== false ? rhythm({ everyWeeks, weekday, time }) : undefined}
      >
        <Segmented
          label={t('series.repeat')}
          options={(once ? ([0, 1, 2] as const) : ([1, 2] as const)).map((weeks) => ({
            value: weeks,
            label: t(`series.every.${REPEATS[weeks]}`),
          }))}
          value={everyWeeks ?? 0}
          onChange={(weeks) => onChange({ everyWeeks: weeks || null })}
        />
      </Field>
      {everyWeeks && (
        <Switch
          label={t('series.hasLastDate')}
          value={lastDate !== null}
          onChange={(ends) => onChange({ lastDate: ends ? '' : null })}
        />
      )}
      {everyWeeks && lastDate !== null && (
        <DateField
          label={t('series.lastDate')}
          min={firstDate}
          value={lastDate}
          error={errors.lastDate?.message}
          onChange={(date) => onChange({ lastDate: date })}
        />
      )}
    </>
  );
}

/** The field beside which a form shows each refusal of a schedule. */
export const SCHEDULE_REFUSALS = {
  start_out_of_reach: 'firstDate',
  change_too_far_ahead: 'firstDate',
  last_date_before_first: 'lastDate',
  ends_after_midnight: 'time',
} as const;
