import type { Person } from '@clubmatch/contract/fields';
import { GroupPlan } from '@clubmatch/contract/groups';
import type { Match } from '@clubmatch/contract/matches';
import { addDays, daysBetween } from '@clubmatch/domain/dates';
import { type GroupRole, groupRoles } from '@clubmatch/domain/groups';
import { durations } from '@clubmatch/domain/moments';
import { type Format, type Sport, formatsOf } from '@clubmatch/domain/sports';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { FormSubmit } from '@/ui/form-sheet';
import { Row } from '@/ui/layout';
import { useLeaveGuard } from '@/ui/leave-guard';
import { PendingScreen } from '@/ui/pending-screen';
import { Screen } from '@/ui/screen';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { ClubmatePicker } from '../clubmates/clubmate-picker';
import { askPermissionOnce } from '../notifications/permission';
import { FormatChoice } from '../plans/fields';
import { usePlanForm } from '../series/plan-form';
import { SCHEDULE_REFUSALS } from '../series/schedule-fields';
import { DefaultChoice } from './joining';
import { NameField, RuleFields, SlotFields } from './plan-fields';
import { useCreateGroup, useMatchToRepeat } from './queries';

/** With `match` in its link, the form starts from that match's players, sport and slot. */
export function NewGroupScreen() {
  const { t } = useTranslation();
  const { match } = useLocalSearchParams<{ match?: string }>();
  const query = useMatchToRepeat(match);
  if (!match || query.data) return <NewGroupForm match={query.data} />;
  return <PendingScreen title={t('groups.start')} back="/groups" query={query} />;
}

/** The match's weekday, in the first week that is still to come. */
function firstDateAfter(today: string, played = today) {
  const day = played.slice(0, 10);
  return addDays(day, 7 * (Math.floor(Math.max(0, daysBetween(day, today)) / 7) + 1));
}

function NewGroupForm({ match }: { match: Match | undefined }) {
  const { t } = useTranslation();
  const words = useFormat();
  const me = useMe();
  const create = useCreateGroup();
  const { id, send } = useClientId();
  const sports = useSport();
  const [discipline, setDiscipline] = useState({
    sport: match?.sport ?? sports.value,
    format: match?.format ?? 'doubles',
  });
  const [inByDefault, setInByDefault] = useState(true);
  const fellows = match ? [...match.sides.a, ...match.sides.b] : [];
  const [people, setPeople] = useState<Record<GroupRole, Person[]>>({
    regular: fellows.filter(
      (person) => person.id !== me.id && person.name !== null && !person.guest,
    ),
    reserve: [],
  });
  const fields = usePlanForm(() => GroupPlan, {
    name: '',
    firstDate: firstDateAfter(words.today(), match?.start),
    lastDate: null,
    everyWeeks: 1,
    time: match ? words.time(match.start) : '19:30',
    minutes: durations.find((minutes) => minutes === match?.minutes) ?? 90,
    courts: 1,
    courtIds: [],
    rated: match?.rated ?? true,
    deadlineDays: 2,
    asksClub: true,
    seeksRegular: false,
  });
  const { form, change, isDirty } = fields;
  useLeaveGuard(isDirty || (!match && people.regular.length > 0));

  function choose(sport: Sport, format: Format) {
    setDiscipline({ sport, format: formatsOf(sport).includes(format) ? format : 'doubles' });
    change({ courts: 1, courtIds: [] });
  }
  const idsOf = (role: GroupRole) => people[role].map((person) => person.id);
  const submit = form.submit(async (plan) => {
    void askPermissionOnce();
    const group = {
      ...plan,
      ...discipline,
      inByDefault,
      regularIds: idsOf('regular'),
      reserveIds: idsOf('reserve'),
    };
    await send(() => create.run({ ...group, id }));
    router.replace(`/group/${id}`);
  }, SCHEDULE_REFUSALS);

  return (
    <Screen
      title={t('groups.start')}
      back="/groups"
      footer={
        <FormSubmit
          form={form}
          action={create}
          submitLabel={t('groups.form.submit')}
          onSubmit={submit}
        />
      }
    >
      <NameField {...fields} />
      <SportPicker
        options={sports.options}
        value={discipline.sport}
        onChange={(sport) => choose(sport, discipline.format)}
      />
      <FormatChoice
        sport={discipline.sport}
        value={discipline.format}
        onChange={(format) => choose(discipline.sport, format)}
      />
      <SlotFields {...fields} {...discipline} />
      {groupRoles.map((role) => (
        <PeopleField
          key={role}
          role={role}
          sport={discipline.sport}
          taken={groupRoles.flatMap(idsOf)}
          value={people[role]}
          onChange={(chosen) => setPeople({ ...people, [role]: chosen })}
        />
      ))}
      <DefaultChoice value={inByDefault} onChange={setInByDefault} />
      <RuleFields {...fields} />
    </Screen>
  );
}

type PeopleProps = {
  role: GroupRole;
  sport: Sport;
  taken: string[];
  value: Person[];
  onChange: (people: Person[]) => void;
};

function PeopleField({ role, sport, taken, value, onChange }: PeopleProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const close = () => setPicking(false);
  const done =
    value.length > 0 ? t('groups.form.doneWith', { count: value.length }) : t('app.done');
  return (
    <Field label={t(`groups.roles.${role}`)} hint={t(`groups.form.${role}Hint`)}>
      <Row wrap gap="xs">
        {value.map((person) => (
          <Chip
            key={person.id}
            label={format.name(person)}
            aria-label={`${t('app.remove')}: ${format.name(person)}`}
            trailingIcon={X}
            onPress={() => onChange(value.filter((other) => other !== person))}
          />
        ))}
        <Chip icon={Plus} label={t(`groups.invite.${role}`)} onPress={() => setPicking(true)} />
      </Row>
      {picking && (
        <ClubmatePicker
          title={t(`groups.roles.${role}`)}
          sport={sport}
          without={taken}
          onChoose={(person) => onChange([...value, person])}
          onClose={close}
          footer={<Button label={done} onPress={close} />}
        />
      )}
    </Field>
  );
}
