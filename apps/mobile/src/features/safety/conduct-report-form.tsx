import type { Person } from '@clubmatch/contract/fields';
import { ConductReportForm } from '@clubmatch/contract/safety';
import { MAX_REPORT_NOTE, reportReasons } from '@clubmatch/domain/safety';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientId } from '@/client/client-id';
import { useFormat } from '@/i18n/format';
import { ChipChoice } from '@/ui/chip';
import { Field } from '@/ui/field';
import { FormText, FormValue, useSchemaForm } from '@/ui/form';
import { Text } from '@/ui/text';
import { Checkbox } from '@/ui/toggles';
import { useReport } from './queries';
import { Quote } from './quote';

export type Subject = { kind: 'message' | 'post'; id: string; body: string };

/** The form of one conduct report. The admins get it once, however often it is sent. */
export function useReporting(subject: Subject | undefined) {
  const { send } = useClientId();
  const [alsoBlock, setAlsoBlock] = useState(false);
  const report = useReport();
  const form = useSchemaForm(() => ConductReportForm, { note: '' });
  const about = subject
    ? { kind: subject.kind, subjectId: subject.id }
    : { kind: 'member' as const };
  const submit = (person: Person, onSent: (alsoBlock: boolean) => unknown) =>
    form.submit(async (values) => {
      await send((id) => report.run({ ...values, ...about, id, memberId: person.id }));
      await onSent(alsoBlock);
    });
  return { subject, report, form, alsoBlock, setAlsoBlock, submit };
}

type Props = { reporting: ReturnType<typeof useReporting>; person: Person; isBlocked?: boolean };

export function ReportFields({ reporting, person, isBlocked }: Props) {
  const { subject, form, alsoBlock, setAlsoBlock } = reporting;
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const why = t('safety.report.why');
  const reasons = reportReasons.map((value) => ({ value, label: t(`safety.reasons.${value}`) }));
  return (
    <>
      <Text color="muted">{t('safety.report.intro', { name })}</Text>
      {subject && <Quote source={name} text={subject.body} />}
      <FormValue form={form} name="reason">
        {({ error, ...field }) => (
          <Field label={why} error={error && t('safety.report.chooseReason')}>
            <ChipChoice label={why} options={reasons} {...field} />
          </Field>
        )}
      </FormValue>
      <FormText
        multiline
        form={form}
        name="note"
        label={t('safety.report.note')}
        maxLength={MAX_REPORT_NOTE}
      />
      {person.name !== null && !isBlocked && (
        <Checkbox
          label={t('safety.report.alsoBlock', { name })}
          hint={t('safety.report.alsoBlockHint')}
          value={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
    </>
  );
}
