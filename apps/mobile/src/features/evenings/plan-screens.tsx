import { type EveningPage, EveningPlan } from '@clubmatch/contract/evenings';
import { addDays } from '@clubmatch/domain/dates';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useFormat } from '@/i18n/format';
import { useSchemaForm } from '@/ui/form';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SCHEDULE_REFUSALS } from '../series/schedule-fields';
import { PlanFields, placesFor } from './plan-fields';
import { useChangePlan, useEvening, usePlan } from './queries';

function usePlanForm(start: EveningPlan) {
  const form = useSchemaForm(EveningPlan, start);
  const { errors, isDirty, isSubmitted } = useFormState({ control: form.control });
  const value = useWatch({ control: form.control }) as EveningPlan;
  useLeaveGuard(isDirty);
  function onChange(changes: Partial<EveningPlan>) {
    for (const name of Object.keys(changes) as (keyof EveningPlan)[])
      form.setValue(name, changes[name] ?? null, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
  }
  return { form, fields: { value, errors, onChange } };
}

export function NewEveningScreen() {
  const { t } = useTranslation();
  const today = useFormat().today();
  const plan = usePlan();
  const clientId = useClientId();
  const { options, value: usual } = useSport('all');
  const [sport, setSport] = useState(usual);
  const { form, fields } = usePlanForm({
    ...{ name: '', firstDate: addDays(today, 7), lastDate: null, everyWeeks: 1, time: '19:30' },
    ...{ minutes: 150, courtIds: [], courts: 3, places: placesFor(3) },
    ...{ style: 'toss', pointsTotal: null, roundMinutes: 30, singles: true },
    ...{ category: null, lowestLevel: 1, highestLevel: 5 },
  });
  const submit = form.submit(async (values) => {
    await clientId.send((id) => plan.run({ ...values, id, sport }));
    router.replace(`/evening/${clientId.id}`);
  }, SCHEDULE_REFUSALS);

  return (
    <Screen
      title={t('evenings.plan')}
      back="/evenings"
      footer={
        <FormSubmit
          form={form}
          action={plan}
          submitLabel={t('evenings.planIt')}
          onSubmit={submit}
        />
      }
    >
      <SportPicker
        options={options}
        value={sport}
        onChange={(next) => {
          setSport(next);
          fields.onChange({ courtIds: [] });
        }}
      />
      <PlanFields sport={sport} {...fields} />
    </Screen>
  );
}

function EditFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('evenings.changePlan')} back="/evenings" footer={footer}>
      {children}
    </Screen>
  );
}

export function EditEveningScreen() {
  const { t } = useTranslation();
  const query = useEvening(useLocalSearchParams<{ id: string }>().id);
  if (query.data?.plan) return <EditForm evening={query.data} plan={query.data.plan} />;
  return (
    <EditFrame>
      <Loaded query={query}>{() => <Text>{t('series.refusals.date_closed')}</Text>}</Loaded>
    </EditFrame>
  );
}

function EditForm({
  evening: { seriesId, sport },
  plan,
}: {
  evening: EveningPage;
  plan: EveningPlan;
}) {
  const { t } = useTranslation();
  const change = useChangePlan();
  const { form, fields } = usePlanForm(plan);
  // The date from which this screen was opened may be no part of the series any more.
  const submit = form.submit(async (values) => {
    await change.run({ ...values, id: seriesId });
    router.dismissTo('/evenings');
  }, SCHEDULE_REFUSALS);
  return (
    <EditFrame footer={<FormSubmit form={form} action={change} onSubmit={submit} />}>
      <PlanFields changing sport={sport} {...fields} />
      <Text variant="caption">{t('evenings.changeHint')}</Text>
    </EditFrame>
  );
}
