import { isDate } from '@clubmatch/domain/dates';
import { useFormat } from '@/i18n/format';
import type { DateTimeInputProps } from './date-fields';
import { Field, useInputStyle } from './field';

export function DateTimeInput({ mode, value, onChange, min, max, ...field }: DateTimeInputProps) {
  const { box, text } = useInputStyle(field.error);
  const { paddingHorizontal: paddingInline, ...edges } = box;
  const format = useFormat();
  // The browser orders day and month by its own language, which need not be the member's.
  const spelledOut = mode === 'date' && value && isDate(value) ? format.day(value) : undefined;
  return (
    <Field {...field} hint={[spelledOut, field.hint].filter(Boolean).join(' · ')}>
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
