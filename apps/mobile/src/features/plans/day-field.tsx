import { useFormat } from '@/i18n/format';
import { Select } from '@/ui/select';
import { comingDates } from './periods';

type Props = { label: string; value: string; onChange: (date: string) => void };

export function DayField(props: Props) {
  const format = useFormat();
  const options = comingDates(format.today()).map((value) => ({ value, label: format.day(value) }));
  return <Select grow dense options={options} {...props} />;
}
