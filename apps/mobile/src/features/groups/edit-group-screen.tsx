import type { Group, GroupPlan } from '@clubmatch/contract/groups';
import { addDays } from '@clubmatch/domain/dates';
import { comingDates } from '@clubmatch/domain/series';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { goBack } from '@/ui/back';
import { withEdits } from '@/ui/form-edits';
import { FormSubmit } from '@/ui/form-sheet';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SCHEDULE_REFUSALS } from '../series/schedule-fields';
import { NameField, RuleFields, SlotFields, usePlanForm } from './plan-fields';
import { useChangeGroup, useGroup } from './queries';

export function EditGroupScreen() {
  const { t } = useTranslation();
  const query = useGroup(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <EditForm group={query.data} />;
  return (
    <Screen title={t('groups.change')} back="/groups">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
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
  const latest = planOf(group, useFormat().today());
  const [opened] = useState(latest);
  const fields = usePlanForm(opened);
  const { form, isDirty } = fields;
  useLeaveGuard(isDirty && !form.busy);

  const submit = form.submit(async (typed) => {
    await change.run({ ...withEdits(latest, opened, typed), id });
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
