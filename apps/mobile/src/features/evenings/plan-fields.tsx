import type { EveningPlan } from '@clubmatch/contract/evenings';
import { DAY, MINUTE, clockTime, minutesOf } from '@clubmatch/domain/dates';
import {
  MAX_PLAYERS,
  type PlayStyle,
  playStyles,
  pointTotals,
  roundLengths,
} from '@clubmatch/domain/evenings';
import { MAX_SERIES_NAME } from '@clubmatch/domain/series';
import type { Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Field, FieldRow } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { Select } from '@/ui/select';
import { TextField } from '@/ui/text-field';
import { Switch } from '@/ui/toggles';
import { CategorySelect } from '../games/category-choice';
import { LevelFields } from '../games/level-fields';
import type { PlanForm } from '../series/plan-form';
import { ScheduleFields } from '../series/schedule-fields';
import { CourtsField } from './courts-field';

const steps = (from: number, to: number, step: number) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

export const USUAL_SCORING: Record<PlayStyle, Pick<EveningPlan, 'pointsTotal' | 'roundMinutes'>> = {
  toss: { pointsTotal: null, roundMinutes: 30 },
  americano: { pointsTotal: 24, roundMinutes: 15 },
  mexicano: { pointsTotal: 24, roundMinutes: 15 },
};

/** Four to a court, and a few more who take turns to sit out. */
export const placesFor = (courts: number) => Math.min(MAX_PLAYERS, 4 * (courts + 1));

type Props = PlanForm<EveningPlan> & { sport: Sport; changing?: boolean };

export function PlanFields({ sport, plan, change, errors, changing }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { style, places, courts } = plan;
  const from = minutesOf(plan.time);
  const lengths = steps(30, Math.min(12 * 60, DAY / MINUTE - from), 15);
  const numbered = (numbers: readonly number[], label = (each: number) => String(each)) =>
    numbers.map((each) => ({ value: each, label: label(each) }));
  return (
    <>
      <TextField
        label={t('evenings.name')}
        placeholder={t('evenings.nameExample')}
        maxLength={MAX_SERIES_NAME}
        value={plan.name}
        error={errors.name?.message}
        onChangeText={(name) => change({ name })}
      />
      <ScheduleFields once changing={changing} value={plan} errors={errors} onChange={change} />
      <Select
        dense
        label={t('evenings.until')}
        options={numbered(lengths, (minutes) => clockTime(from + minutes))}
        value={plan.minutes}
        onChange={(minutes) => change({ minutes })}
      />
      <CourtsField
        sport={sport}
        value={plan}
        onChange={(next) =>
          change({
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
        onChange={(count) => change({ places: count })}
      />
      <Field label={t('evenings.style')} hint={t(`evenings.styleHints.${style}`)}>
        <Segmented
          label={t('evenings.style')}
          options={playStyles.map((each) => ({ value: each, label: t(`evenings.styles.${each}`) }))}
          value={style}
          onChange={(next) =>
            change({
              style: next,
              ...((next === 'toss') !== (style === 'toss') && USUAL_SCORING[next]),
            })
          }
        />
      </Field>
      <FieldRow>
        {style !== 'toss' && (
          <Select
            grow
            label={t('evenings.pointsTotal')}
            options={[...numbered(pointTotals), { value: 0, label: t('evenings.noTotal') }]}
            value={plan.pointsTotal ?? 0}
            onChange={(total) => change({ pointsTotal: total || null })}
          />
        )}
        <Select
          grow
          label={t('evenings.roundMinutes')}
          options={[
            ...numbered(roundLengths, format.minutes),
            { value: 0, label: t('evenings.noClock') },
          ]}
          value={plan.roundMinutes ?? 0}
          onChange={(minutes) => change({ roundMinutes: minutes || null })}
        />
      </FieldRow>
      {sport !== 'padel' && (
        <Switch
          label={t('evenings.singles')}
          hint={t('evenings.singlesHint')}
          value={plan.singles}
          onChange={(singles) => change({ singles })}
        />
      )}
      <CategorySelect
        value={plan.category}
        onChange={(category) => change({ category: category ?? null })}
      />
      <LevelFields value={plan} onChange={change} />
    </>
  );
}
