import { useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { type Schema, useSchemaForm } from '@/ui/form';
import { withEdits } from '@/ui/form-edits';

/**
 * The form of a group or a club evening, whose inputs often change several values at once.
 * For a series that exists, pass its `latest` plan on every render.
 */
export function usePlanForm<Plan extends FieldValues>(
  schema: Schema<Plan, Plan>,
  latest: NoInfer<Plan>,
) {
  const [opened] = useState(latest);
  const form = useSchemaForm(schema, opened as DefaultValues<Plan>);
  const plan = useWatch({ control: form.control }) as Plan;
  const { errors, isDirty, isSubmitted } = useFormState({ control: form.control });

  function change(changes: Partial<Plan>) {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as FieldPath<Plan>, value as never, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
  }
  /** What to save, so that another organiser's change to another field stands. */
  const merged = (typed: Plan) => withEdits(latest, opened, typed);
  return { form, plan, change, errors, isDirty, merged };
}

export type PlanForm<Plan extends FieldValues> = ReturnType<typeof usePlanForm<Plan>>;
