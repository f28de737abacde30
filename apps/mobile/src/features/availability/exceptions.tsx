import { type Exception, ExceptionForm } from '@clubmatch/contract/availability';
import { DAY_HOURS } from '@clubmatch/domain/slots';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useFormat } from '@/i18n/format';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { DateField } from '@/ui/date-fields';
import { FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { useSport } from '@/ui/sport-picker';
import { HoursFields } from './hours-fields';
import { useRemoveException, useSaveException } from './queries';

export function Exceptions({ exceptions }: { exceptions: Exception[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useRemoveException();
  const [adding, setAdding] = useState(false);
  return (
    <Section title={t('availability.exceptions')}>
      <Card>
        {exceptions.map(({ id, available, firstDate, lastDate, from, to, sport }) => {
          const dates = [...new Set([firstDate, lastDate])].map(format.day).join(' – ');
          const what = `${t(available ? 'availability.extra' : 'availability.away')} · ${dates}`;
          const hours =
            from <= DAY_HOURS.from && to >= DAY_HOURS.to
              ? t('availability.wholeDay')
              : `${from}–${to}`;
          return (
            <ListRow
              key={id}
              title={what}
              subtitle={`${hours} · ${sport ? t(`sport.${sport}`) : t('availability.allSports')}`}
              trailing={
                <IconButton
                  icon={Trash}
                  label={t('availability.removeThis', { what })}
                  disabled={remove.blocked}
                  onPress={() => remove.attempt({ id })}
                />
              }
            />
          );
        })}
        <ListRow
          icon={CalendarOff}
          title={t('availability.addException')}
          onPress={() => setAdding(true)}
        />
      </Card>
      {adding && <ExceptionSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}

function ExceptionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const [id] = useState(newId);
  const [hours, setHours] = useState(DAY_HOURS);
  const sports = useSport().options;
  const save = useSaveException();
  const form = useSchemaForm(ExceptionForm, {
    available: false,
    firstDate: today,
    lastDate: today,
    sport: null,
    ...DAY_HOURS,
  });
  const submit = form.submit((values) => save.run({ ...values, ...hours, id }).then(onClose), {
    ends_before_start: 'lastDate',
  });

  function startOn(date: string) {
    form.setValue('firstDate', date);
    if (form.getValues('lastDate') < date) form.setValue('lastDate', date);
  }

  const kinds = (['away', 'extra'] as const).map((value) => ({
    value,
    label: t(`availability.${value}`),
  }));
  const scopes = [
    { value: 'all' as const, label: t('availability.allSports') },
    ...sports.map((value) => ({ value, label: t(`sport.${value}`) })),
  ];
  return (
    <FormSheet
      title={t('availability.addException')}
      onClose={onClose}
      form={form}
      action={{ ...save, blocked: save.blocked || hours.to <= hours.from }}
      onSubmit={submit}
    >
      <FormValue form={form} name="available">
        {({ value, onChange }) => (
          <Segmented
            label={t('availability.exceptions')}
            options={kinds}
            value={value ? 'extra' : 'away'}
            onChange={(kind) => onChange(kind === 'extra')}
          />
        )}
      </FormValue>
      <FormValue form={form} name="firstDate">
        {(field) => (
          <DateField
            {...field}
            onChange={startOn}
            min={today}
            label={t('availability.firstDate')}
          />
        )}
      </FormValue>
      <FormValue form={form} name="lastDate">
        {(field) => <DateField {...field} min={today} label={t('availability.lastDate')} />}
      </FormValue>
      <HoursFields value={hours} onChange={setHours} />
      {sports.length > 1 && (
        <FormValue form={form} name="sport">
          {({ value, onChange }) => (
            <ChipChoice
              label={t('app.sport')}
              options={scopes}
              value={value ?? 'all'}
              onChange={(sport) => onChange(sport === 'all' ? null : sport)}
            />
          )}
        </FormValue>
      )}
    </FormSheet>
  );
}
