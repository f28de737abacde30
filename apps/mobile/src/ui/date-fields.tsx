import { clockTime, minutesOf } from '@clubmatch/domain/dates';
import { DateTimeInput } from './date-time-input';
import type { FieldProps } from './field';
import { Select } from './select';

type Props = FieldProps & {
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
};

export type DateTimeInputProps = Props & { mode: 'date' | 'time' };

/** A date of the club's calendar, as YYYY-MM-DD. */
export function DateField(props: Props) {
  return <DateTimeInput mode="date" {...props} />;
}

/** A time on the club's clock, as HH:MM: any minute, or one of the steps from `min` to `max`. */
export function TimeField({ step, ...props }: Props & { step?: number }) {
  if (!step) return <DateTimeInput mode="time" {...props} />;
  const { min = '00:00', max = '24:00' } = props;
  const options = [];
  for (let minute = minutesOf(min); minute <= minutesOf(max); minute += step) {
    const time = clockTime(minute);
    options.push({ value: time, label: time });
  }
  return <Select dense options={options} {...props} />;
}
