import { type EveningPage, EveningPlan } from '@clubmatch/contract/evenings';
import { addDays } from '@clubmatch/domain/dates';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useFormat } from '@/i18n/format';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { usePlanForm } from '../series/plan-form';
import { SCHEDULE_REFUSALS } from '../series/schedule-fields';
import { placesFor, PlanFields, USUAL_SCORING } from './plan-fields';
import { useChangePlan, useEvening, usePlan } from './queries';

const USUAL_PLAN: Omit<EveningPlan, 'firstDate'> = {
  name: '',
  lastDate: null,
  everyWeeks: 1,
  time: '19:30',
  minutes: 150,
  courtIds: [],
  courts: 3,
  places: placesFor(3),
  style: 'toss',
  ...USUAL_SCORING.toss,
  singles: true,
  category: null,
  lowestLevel: 1,
  highestLevel: 5,
};

export function NewEveningScreen() {
  const { t } = useTranslation();
  const today = useFormat().today();
  const plan = usePlan();
  const clientId = useClientId();
  const { options, value: usual } = useSport('all');
  const [sport, setSport] = useState(usual);
  const fields = usePlanForm(() => EveningPlan, { ...USUAL_PLAN, firstDate: addDays(today, 7) });
  const { form } = fields;
  useLeaveGuard(fields.isDirty);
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
          fields.change({ courtIds: [] });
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
  const fields = usePlanForm(() => EveningPlan, plan);
  const { form } = fields;
  useLeaveGuard(fields.isDirty);

  // The date from which this screen was opened may be no part of the series any more.
  const submit = form.submit(async (values) => {
    await change.run({ ...fields.merged(values), id: seriesId });
    router.dismissTo('/evenings');
  }, SCHEDULE_REFUSALS);
  return (
    <EditFrame footer={<FormSubmit form={form} action={change} onSubmit={submit} />}>
      <PlanFields changing sport={sport} {...fields} />
      <Text variant="caption">{t('evenings.changeHint')}</Text>
    </EditFrame>
  );
}
