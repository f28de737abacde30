import { fieldProblems, type FieldProblem } from '@clubmatch/contract/problems';
import type { RefusalCode } from '@clubmatch/contract/refusals';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
  set,
  useController,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { refusalOf } from '@/client/failure';
import { describeFailure, describeProblem } from '@/i18n/failures';
import { Banner } from './banner';
import { TextField, type TextFieldProps } from './text-field';

/**
 * Gives a schema when the form is first checked. Building the first one takes a slow phone a second
 * or more, which a screen that only holds a form must not wait for.
 */
export type Schema<In, Out> = () => { inferIn: In; infer: Out } & ((data: unknown) => unknown);

/** A form that checks its values with the schema that the server uses. */
export function useSchemaForm<In extends FieldValues, Out>(
  schema: Schema<In, Out>,
  defaultValues: NoInfer<DefaultValues<In>>,
) {
  const form = useForm<In, unknown, Out>({
    defaultValues,
    resolver(values) {
      const result = schema()(values);
      if (!(result instanceof type.errors)) return { values: result as Out, errors: {} };
      const errors = {};
      for (const [path, problem] of Object.entries(fieldProblems(result))) {
        set(errors, path || 'whole', { type: problem.code, message: describeProblem(problem) });
      }
      return { values: {}, errors };
    },
  });

  function show(error: unknown, fieldOf: Partial<Record<RefusalCode, FieldPath<In>>>) {
    const refusal = refusalOf(error);
    const own = refusal && fieldOf[refusal.code];
    const problems = Object.entries<FieldProblem>(refusal?.fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, problem] of problems) {
      form.setError(path as FieldPath<In>, { message: describeProblem(problem) });
    }
    if (problems.length > 0) return;
    form.setError(own ?? 'root', { message: describeFailure(error) }, { shouldFocus: true });
  }

  /**
   * Makes the handler for the form's button. What `save` throws is shown beside the field that
   * `fieldOf` names for its code, or else in `<FormFailure>`.
   */
  const submit =
    (save: (values: Out) => unknown, fieldOf: Parameters<typeof show>[1] = {}) =>
    () =>
      form.handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (error) {
          show(error, fieldOf);
        }
      })();

  return { ...form, submit, busy: form.formState.isSubmitting };
}

type Bound<In extends FieldValues, Out> = { form: { control: Control<In, unknown, Out> } };

export type FormTextProps<In extends FieldValues, Out> = TextFieldProps & {
  form: Pick<UseFormReturn<In, unknown, Out>, 'control' | 'setFocus'>;
  name: FieldPath<In>;
  /** The field that the keyboard's return key moves on to. */
  next?: FieldPath<In>;
};

export function FormText<In extends FieldValues, Out>({
  form,
  name,
  next,
  ...props
}: FormTextProps<In, Out>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(next && { returnKeyType: 'next', onSubmitEditing: () => form.setFocus(next) })}
      {...props}
    />
  );
}

type Binding<Value> = { value: Value; onChange: (value: Value) => void; error?: string };

/** Binds any other input: `{(field) => <Select {...field} … />}`. */
export function FormValue<In extends FieldValues, Out, Name extends FieldPath<In>>({
  form,
  name,
  children,
}: Bound<In, Out> & {
  name: Name;
  children: (field: Binding<FieldPathValue<In, Name>>) => ReactNode;
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange } = field;
  return children({ value, onChange, error: fieldState.error?.message });
}

/** What went wrong that belongs to no one field. */
export function FormFailure<In extends FieldValues, Out>({ form }: Bound<In, Out>) {
  const { errors } = useFormState({ control: form.control });
  const message: unknown = errors.root?.message ?? get(errors, 'whole.message');
  return typeof message === 'string' ? <Banner tone="danger" message={message} /> : null;
}
