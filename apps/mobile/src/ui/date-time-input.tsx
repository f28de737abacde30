import DateTimePicker from '@react-native-community/datetimepicker';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Button } from './button';
import type { DateTimeInputProps } from './date-fields';
import { FieldButton } from './select';
import { Sheet } from './sheet';

// The pickers deal in instants, and the app in the club's wall time. Showing them in UTC
// makes the two the same, wherever the phone is.
const codecs = {
  date: {
    read: (date: string) => new Date(`${date}T12:00:00Z`),
    write: (instant: Date) => instant.toISOString().slice(0, 10),
  },
  time: {
    read: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    write: (instant: Date) => instant.toISOString().slice(11, 16),
  },
};

// Android's dialog jumps back to its first value on every render, as a live update causes.
const PickerDialog = memo(DateTimePicker, () => true);

export function DateTimeInput({ mode, value, onChange, min, max, ...field }: DateTimeInputProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<Date | null>(null);
  const { read, write } = codecs[mode];
  const first = value || min || (mode === 'date' ? write(new Date()) : '12:00');
  const shown = mode === 'date' && value ? format.date(value) : value;
  const close = () => setDraft(null);
  const pick = (instant: Date) => {
    close();
    onChange(write(instant));
  };
  const picker = draft && {
    mode,
    value: draft,
    timeZoneName: 'UTC',
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
  };

  return (
    <>
      <FieldButton
        {...field}
        shown={shown || t('app.choose')}
        onPress={() => setDraft(read(first))}
      />
      {picker && Platform.OS === 'android' && (
        <PickerDialog
          {...picker}
          is24Hour
          onValueChange={(_, instant) => pick(instant)}
          onDismiss={close}
        />
      )}
      {picker && Platform.OS === 'ios' && (
        <Sheet
          title={field.label}
          onClose={close}
          footer={<Button label={t('app.done')} onPress={() => pick(picker.value)} />}
        >
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language === 'nl' ? 'nl-NL' : 'en-GB'}
            onValueChange={(_, instant) => setDraft(instant)}
          />
        </Sheet>
      )}
    </>
  );
}
