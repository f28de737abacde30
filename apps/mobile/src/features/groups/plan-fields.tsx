import { GroupPlan } from '@clubmatch/contract/groups';
import { deadlineDays, mostCourtsFor } from '@clubmatch/domain/groups';
import { durations } from '@clubmatch/domain/moments';
import { MAX_SERIES_NAME } from '@clubmatch/domain/series';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { RowGroup } from '@/ui/card';
import { FieldRow } from '@/ui/field';
import { FormText } from '@/ui/form';
import { Select } from '@/ui/select';
import { Switch } from '@/ui/toggles';
import { CourtChoice } from '../courts/court-choice';
import { useCourts } from '../courts/queries';
import type { PlanForm } from '../series/plan-form';
import { ScheduleFields } from '../series/schedule-fields';

type Props = PlanForm<GroupPlan>;

export function NameField({ form }: Props) {
  const { t } = useTranslation();
  return (
    <FormText
      form={form}
      name="name"
      label={t('groups.form.name')}
      placeholder={t('groups.form.namePlaceholder')}
      maxLength={MAX_SERIES_NAME}
    />
  );
}

/** When and where the group plays. */
export function SlotFields(props: Props & { sport: Sport; format: Format; changing?: boolean }) {
  const { plan, change, errors, sport, changing } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const clubCourts = useCourts().data?.items.filter((court) => court.sport === sport) ?? [];
  const most = mostCourtsFor(props.format);

  // Choosing one court more than the group has lets go of the one that was chosen first.
  const chooseCourts = (ids: string[]) => change({ courtIds: ids.slice(-plan.courts) });
  return (
    <>
      <ScheduleFields
        value={plan}
        // Without `once`, these fields never take the repetition away.
        onChange={(changes) => change(changes as Partial<GroupPlan>)}
        errors={errors}
        changing={changing}
      />
      <FieldRow>
        <Select
          grow
          label={t('groups.form.length')}
          options={durations.map((value) => ({ value, label: format.minutes(value) }))}
          value={plan.minutes}
          onChange={(minutes) => change({ minutes })}
        />
        {most > 1 && (
          <Select
            grow
            label={t('groups.form.courts')}
            options={Array.from({ length: most }, (_, index) => ({
              value: index + 1,
              label: t('groups.form.courtCount', { count: index + 1 }),
            }))}
            value={plan.courts}
            onChange={(courts) => change({ courts, courtIds: plan.courtIds.slice(0, courts) })}
          />
        )}
      </FieldRow>
      {clubCourts.length > 0 && (
        <CourtChoice
          label={t('groups.form.fixedCourt', { count: plan.courts })}
          hint={t('groups.form.fixedCourtHint')}
          courts={clubCourts}
          value={plan.courtIds}
          onChange={chooseCourts}
        />
      )}
    </>
  );
}

/** How its places are filled, and whether its matches count. */
export function RuleFields({ plan, change }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Select
        label={t('groups.form.deadline')}
        hint={t('groups.form.deadlineHint')}
        options={deadlineDays.map((count) => ({
          value: count,
          label: t('groups.form.daysBefore', { count }),
        }))}
        value={plan.deadlineDays}
        onChange={(days) => change({ deadlineDays: days })}
      />
      <RowGroup>
        {(['asksClub', 'seeksRegular', 'rated'] as const).map((name) => (
          <Switch
            key={name}
            label={t(`groups.form.${name}`)}
            hint={t(`groups.form.${name}Hint`)}
            value={plan[name]}
            onChange={(on) => change({ [name]: on })}
          />
        ))}
      </RowGroup>
    </>
  );
}
