import { addDays } from '@clubmatch/domain/dates';
import { useFormat } from '@/i18n/format';
import { Select } from '@/ui/select';

type Props = {
  label: string;
  /** How many there are to choose from, starting today. */
  days: number;
  value: string;
  onChange: (date: string) => void;
};

export function DayField({ days, ...props }: Props) {
  const format = useFormat();
  const dates = Array.from({ length: days }, (_, day) => addDays(format.today(), day));
  const options = dates.map((value) => ({ value, label: format.day(value) }));
  return <Select grow dense options={options} {...props} />;
}
