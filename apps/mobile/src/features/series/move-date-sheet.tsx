import { NewStart } from '@clubmatch/contract/series';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { DateField, TimeField } from '@/ui/date-fields';
import { FieldRow } from '@/ui/field';
import { FormValue, useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { Text } from '@/ui/text';
import { START_TIMES } from './schedule-fields';

type Props = {
  start: string;
  action: { blocked: boolean; offlineNote: string | undefined };
  /** Throws what the server refuses. */
  onMove: (to: typeof NewStart.infer) => Promise<unknown>;
  onClose: () => void;
};

export function MoveDateSheet({ start, action, onMove, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(() => NewStart, {
    date: start.slice(0, 10),
    time: format.time(start),
  });
  const submit = form.submit((to) => onMove(to).then(onClose), {
    start_out_of_reach: 'date',
    date_overlaps: 'date',
    ends_after_midnight: 'time',
  });
  return (
    <FormSheet
      title={t('series.move')}
      form={form}
      action={action}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text color="muted">{t('series.moveHint')}</Text>
      <FieldRow>
        <FormValue form={form} name="date">
          {(field) => <DateField grow label={t('series.date')} min={format.today()} {...field} />}
        </FormValue>
        <FormValue form={form} name="time">
          {(field) => <TimeField grow {...START_TIMES} label={t('series.time')} {...field} />}
        </FormValue>
      </FieldRow>
    </FormSheet>
  );
}
