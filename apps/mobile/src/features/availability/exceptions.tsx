import { type Exception, ExceptionForm } from '@clubmatch/contract/availability';
import { DAY_HOURS } from '@clubmatch/domain/slots';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { DateField } from '@/ui/date-fields';
import { FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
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
  const save = useSaveException();
  const [editing, setEditing] = useState<Exception>();
  const [removed, setRemoved] = useState<Exception>();

  function describe({ available, firstDate, lastDate }: Exception) {
    const dates = [...new Set([firstDate, lastDate])].map(format.day).join(' – ');
    return `${t(available ? 'availability.extra' : 'availability.away')} · ${dates}`;
  }

  function add() {
    const today = format.today();
    setEditing({
      id: newId(),
      available: false,
      firstDate: today,
      lastDate: today,
      sport: null,
      ...DAY_HOURS,
    });
  }

  return (
    <Section title={t('availability.exceptions')}>
      <Card>
        {exceptions.map((exception) => {
          const { id, from, to, sport } = exception;
          const hours =
            from <= DAY_HOURS.from && to >= DAY_HOURS.to
              ? t('availability.wholeDay')
              : `${from}–${to}`;
          return (
            <Row key={id} gap="xs">
              <ListRow
                style={{ flex: 1 }}
                title={describe(exception)}
                subtitle={`${hours} · ${sport ? t(`sport.${sport}`) : t('availability.allSports')}`}
                trailing={<Icon glyph={Pencil} size={18} />}
                onPress={() => setEditing(exception)}
              />
              <IconButton
                icon={Trash}
                label={t('availability.removeThis', { what: describe(exception) })}
                disabled={remove.blocked}
                onPress={() => remove.attempt({ id }, () => setRemoved(exception))}
              />
            </Row>
          );
        })}
        {removed && (
          <Banner
            tone="neutral"
            message={t('availability.removed', { what: describe(removed) })}
            action={{
              label: t('availability.putBack'),
              onPress: () => save.attempt(removed, () => setRemoved(undefined)),
            }}
          />
        )}
        <ListRow icon={CalendarOff} title={t('availability.addException')} onPress={add} />
      </Card>
      {editing && (
        <ExceptionSheet
          exception={editing}
          isNew={!exceptions.some(({ id }) => id === editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

type SheetProps = { exception: Exception; isNew: boolean; onClose: () => void };

function ExceptionSheet({ exception: { id, ...exception }, isNew, onClose }: SheetProps) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const [hours, setHours] = useState({ from: exception.from, to: exception.to });
  const sports = useSport().options;
  const save = useSaveException();
  const form = useSchemaForm(() => ExceptionForm, exception);
  const submit = form.submit((values) => save.run({ ...values, ...hours, id }).then(onClose), {
    ends_before_start: 'lastDate',
    exception_in_past: 'lastDate',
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
      title={t(isNew ? 'availability.addException' : 'availability.editException')}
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
            min={exception.firstDate < today ? exception.firstDate : today}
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
