import type { DateTimeInputProps } from './date-fields';
import { Field, useInputStyle } from './field';

export function DateTimeInput({ mode, value, onChange, min, max, ...field }: DateTimeInputProps) {
  const { box, text } = useInputStyle(field.error);
  const { paddingHorizontal: paddingInline, ...edges } = box;
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...edges, ...text, paddingInline, boxSizing: 'border-box', width: '100%' }}
      />
    </Field>
  );
}
