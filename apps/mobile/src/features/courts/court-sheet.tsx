import { type Court, CourtForm } from '@clubmatch/contract/courts';
import { DEFAULT_OPENING_HOURS, MAX_COURT_NAME } from '@clubmatch/domain/court-limits';
import { sports } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import { newId } from '@/client/new-id';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { TimeField } from '@/ui/date-fields';
import { FieldRow } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { withEdits } from '@/ui/form-edits';
import { FormSubmit } from '@/ui/form-sheet';
import { leaveForm } from '@/ui/leave-guard';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import { CourtChoice } from './court-choice';
import { useRemoveCourt, useSaveCourt } from './queries';

/** Courts come in rows, so after "Baan 3" the likely one is "Baan 4" with the same hours. */
function courtAfter({ name, sport, opens, closes }: CourtForm): CourtForm {
  const next = /\d+$/.test(name)
    ? name.replace(/\d+$/, (number) => String(Number(number) + 1))
    : '';
  return { name: next, sport, opens, closes, linkedIds: [] };
}

type Props = { court?: Court; courts: Court[]; onClose: () => void };

export function CourtSheet({ court, courts, onClose }: Props) {
  const { t } = useTranslation();
  const [id, setId] = useState(() => court?.id ?? newId());
  const [save, remove] = [useSaveCourt(), useRemoveCourt()];
  const last = courts.at(-1);
  const first: CourtForm = {
    name: t('courts.admin.firstName'),
    sport: 'tennis',
    ...DEFAULT_OPENING_HOURS,
    linkedIds: [],
  };
  const form = useSchemaForm(() => CourtForm, court ?? (last ? courtAfter(last) : first));
  const { isDirty } = form.formState;
  const others = courts.filter((other) => other.id !== id);

  const saveThen = (next: (saved: CourtForm) => void) =>
    form.submit(
      async (values) => {
        const latest = court && (await call('courts.list')).items.find((each) => each.id === id);
        const saved = latest
          ? withEdits<CourtForm>(latest, form.formState.defaultValues, values)
          : values;
        await save.run({ ...saved, id });
        next(values);
      },
      { court_name_taken: 'name', closes_before_opening: 'closes' },
    );

  function startNext(saved: CourtForm) {
    toast(t('courts.admin.added', { court: saved.name }));
    setId(newId());
    form.reset(courtAfter(saved));
  }

  async function askToRemove() {
    const title = t('courts.admin.removeTitle', { court: court?.name });
    const question = {
      title,
      message: t('courts.admin.removeMessage'),
      confirmLabel: t('app.remove'),
      danger: true,
    };
    if (await confirm(question)) await remove.attempt({ id }, onClose);
  }

  const disabled = save.blocked;
  return (
    <Sheet
      title={court ? t('courts.admin.edit', { court: court.name }) : t('courts.admin.add')}
      onClose={() => leaveForm(isDirty, onClose)}
      footer={
        <>
          <FormSubmit form={form} action={save} onSubmit={saveThen(onClose)} />
          {court ? (
            <Button
              variant="danger"
              label={t('app.remove')}
              disabled={disabled}
              onPress={askToRemove}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('courts.admin.addAnother')}
              disabled={disabled || form.busy}
              onPress={saveThen(startNext)}
            />
          )}
        </>
      }
    >
      <FormText form={form} name="name" label={t('courts.admin.name')} maxLength={MAX_COURT_NAME} />
      <FormValue form={form} name="sport">
        {(field) => (
          <Segmented
            {...field}
            label={t('courts.admin.sport')}
            options={sports.map((value) => ({ value, label: t(`sport.${value}`) }))}
          />
        )}
      </FormValue>
      <FieldRow>
        {(['opens', 'closes'] as const).map((name) => (
          <FormValue key={name} form={form} name={name}>
            {(field) => <TimeField {...field} grow label={t(`courts.admin.${name}`)} step={30} />}
          </FormValue>
        ))}
      </FieldRow>
      {others.length > 0 && (
        <FormValue form={form} name="linkedIds">
          {(field) => (
            <CourtChoice
              {...field}
              courts={others}
              label={t('courts.admin.linked')}
              hint={t('courts.admin.linkedHint')}
            />
          )}
        </FormValue>
      )}
    </Sheet>
  );
}
