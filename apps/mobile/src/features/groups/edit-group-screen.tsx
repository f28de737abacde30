import { type Group, GroupPlan } from '@clubmatch/contract/groups';
import { addDays } from '@clubmatch/domain/dates';
import { comingDates } from '@clubmatch/domain/series';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { goBack } from '@/ui/back';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { PendingScreen } from '@/ui/pending-screen';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { usePlanForm } from '../series/plan-form';
import { SCHEDULE_REFUSALS } from '../series/schedule-fields';
import { NameField, RuleFields, SlotFields } from './plan-fields';
import { useChangeGroup, useGroup } from './queries';

export function EditGroupScreen() {
  const { t } = useTranslation();
  const query = useGroup(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <EditForm group={query.data} />;
  return <PendingScreen title={t('groups.change')} back="/groups" query={query} />;
}

/** The group's plan as it stands, from its first date after today. */
function planOf(group: Group, today: string) {
  const { name, lastDate, everyWeeks, time, minutes, courts, courtIds } = group;
  const { rated, deadlineDays, asksClub, seeksRegular } = group;
  const [firstDate = today] = comingDates({ ...group, lastDate: null }, addDays(today, 1));
  const slot = { firstDate, lastDate, everyWeeks, time, minutes, courts, courtIds };
  return { name, ...slot, rated, deadlineDays, asksClub, seeksRegular } as GroupPlan;
}

function EditForm({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { id, sport, format } = group;
  const change = useChangeGroup();
  const fields = usePlanForm(() => GroupPlan, planOf(group, useFormat().today()));
  const { form, isDirty, merged } = fields;
  useLeaveGuard(isDirty && !form.busy);

  const submit = form.submit(async (typed) => {
    await change.run({ ...merged(typed), id });
    goBack();
  }, SCHEDULE_REFUSALS);

  return (
    <Screen
      title={t('groups.change')}
      back={`/group/${id}`}
      footer={<FormSubmit form={form} action={change} onSubmit={submit} />}
    >
      <Text color="muted">{t('groups.form.changeHint')}</Text>
      <NameField {...fields} />
      <SlotFields {...fields} sport={sport} format={format} changing />
      <RuleFields {...fields} />
    </Screen>
  );
}
