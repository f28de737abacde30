import type { EveningPlan } from '@clubmatch/contract/evenings';
import { DAY, MINUTE, clockTime, minutesOf } from '@clubmatch/domain/dates';
import {
  MAX_PLAYERS,
  type PlayStyle,
  playStyles,
  pointTotals,
  roundLengths,
} from '@clubmatch/domain/evenings';
import { type Category, categories } from '@clubmatch/domain/genders';
import { MAX_SERIES_NAME } from '@clubmatch/domain/series';
import type { Sport } from '@clubmatch/domain/sports';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Field, FieldRow } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { Select } from '@/ui/select';
import { TextField } from '@/ui/text-field';
import { Switch } from '@/ui/toggles';
import { LevelFields } from '../games/level-fields';
import { ScheduleFields } from '../series/schedule-fields';
import { CourtsField } from './courts-field';

const steps = (from: number, to: number, step: number) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

const USUAL: Record<PlayStyle, Pick<EveningPlan, 'pointsTotal' | 'roundMinutes'>> = {
  toss: { pointsTotal: null, roundMinutes: 30 },
  americano: { pointsTotal: 24, roundMinutes: 15 },
  mexicano: { pointsTotal: 24, roundMinutes: 15 },
};

/** Four to a court, and a few more who take turns to sit out. */
export const placesFor = (courts: number) => Math.min(MAX_PLAYERS, 4 * (courts + 1));

type Props = {
  sport: Sport;
  value: EveningPlan;
  onChange: (changes: Partial<EveningPlan>) => void;
  errors: FieldErrors<EveningPlan>;
  changing?: boolean;
};

export function PlanFields({ sport, value, onChange, errors, changing }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { style, places, courts } = value;
  const from = minutesOf(value.time);
  const lengths = steps(30, Math.min(12 * 60, DAY / MINUTE - from), 15);
  const numbered = (numbers: readonly number[], label = (each: number) => String(each)) =>
    numbers.map((each) => ({ value: each, label: label(each) }));
  return (
    <>
      <TextField
        label={t('evenings.name')}
        placeholder={t('evenings.nameExample')}
        maxLength={MAX_SERIES_NAME}
        value={value.name}
        error={errors.name?.message}
        onChangeText={(name) => onChange({ name })}
      />
      <ScheduleFields once changing={changing} value={value} errors={errors} onChange={onChange} />
      <Select
        dense
        label={t('evenings.until')}
        options={numbered(lengths, (minutes) => clockTime(from + minutes))}
        value={value.minutes}
        onChange={(minutes) => onChange({ minutes })}
      />
      <CourtsField
        sport={sport}
        value={value}
        onChange={(next) =>
          onChange({
            ...next,
            ...(places === placesFor(courts) && { places: placesFor(next.courts) }),
          })
        }
      />
      <Select
        dense
        label={t('evenings.places')}
        hint={t('evenings.placesHint')}
        options={numbered(steps(4, MAX_PLAYERS, 1))}
        value={places}
        onChange={(count) => onChange({ places: count })}
      />
      <Field label={t('evenings.style')} hint={t(`evenings.styleHints.${style}`)}>
        <Segmented
          label={t('evenings.style')}
          options={playStyles.map((each) => ({ value: each, label: t(`evenings.styles.${each}`) }))}
          value={style}
          onChange={(next) =>
            onChange({ style: next, ...((next === 'toss') !== (style === 'toss') && USUAL[next]) })
          }
        />
      </Field>
      <FieldRow>
        {style !== 'toss' && (
          <Select
            grow
            label={t('evenings.pointsTotal')}
            options={[...numbered(pointTotals), { value: 0, label: t('evenings.noTotal') }]}
            value={value.pointsTotal ?? 0}
            onChange={(total) => onChange({ pointsTotal: total || null })}
          />
        )}
        <Select
          grow
          label={t('evenings.roundMinutes')}
          options={[
            ...numbered(roundLengths, format.minutes),
            { value: 0, label: t('evenings.noClock') },
          ]}
          value={value.roundMinutes ?? 0}
          onChange={(minutes) => onChange({ roundMinutes: minutes || null })}
        />
      </FieldRow>
      {sport !== 'padel' && (
        <Switch
          label={t('evenings.singles')}
          hint={t('evenings.singlesHint')}
          value={value.singles}
          onChange={(singles) => onChange({ singles })}
        />
      )}
      <Select<Category | 'anybody'>
        label={t('games.category.label')}
        options={(['anybody', ...categories] as const).map((each) => ({
          value: each,
          label: t(`games.category.${each}`),
        }))}
        value={value.category ?? 'anybody'}
        onChange={(chosen) => onChange({ category: chosen === 'anybody' ? null : chosen })}
      />
      <LevelFields value={value} onChange={onChange} />
    </>
  );
}
