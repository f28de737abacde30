import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnloadWarning } from '@/platform/browser-exits';
import { Button } from './button';
import { FormFailure } from './form';
import { leaveForm } from './leave-guard';
import { OfflineNote } from './offline-banner';
import { Sheet } from './sheet';

type SubmitProps<In extends FieldValues, Out> = {
  form: { control: Control<In, unknown, Out>; busy: boolean };
  action: { blocked: boolean; offlineNote: string | undefined };
  /** "Save", unless given. */
  submitLabel?: string;
  onSubmit: () => unknown;
};

/** The button of a form that needs the server, under whatever stands in its way. */
export function FormSubmit<In extends FieldValues, Out>(props: SubmitProps<In, Out>) {
  const { t } = useTranslation();
  const { form, action, submitLabel = t('app.save'), onSubmit } = props;
  return (
    <>
      <FormFailure form={form} />
      <OfflineNote action={action} />
      <Button label={submitLabel} busy={form.busy} disabled={action.blocked} onPress={onSubmit} />
    </>
  );
}

/** A sheet that holds one form, and asks before it closes on what was typed. */
export function FormSheet<In extends FieldValues, Out>({
  title,
  onClose,
  children,
  ...submit
}: SubmitProps<In, Out> & { title: string; onClose: () => void; children: ReactNode }) {
  const { isDirty } = useFormState({ control: submit.form.control });
  useUnloadWarning(isDirty);
  return (
    <Sheet
      title={title}
      onClose={() => leaveForm(isDirty, onClose)}
      footer={<FormSubmit {...submit} />}
    >
      {children}
    </Sheet>
  );
}
