import { blocksOf, weekOf } from '@clubmatch/domain/slots';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button, IconButton } from '@/ui/button';
import { ChipChoice } from '@/ui/chip';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { HoursFields } from './hours-fields';

type Props = { week: number[]; onChange: (week: number[]) => void; onClose: () => void };

/** Everything that the grid can do, without dragging. */
export function TimesSheet({ week, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [weekday, setWeekday] = useState(0);
  const [hours, setHours] = useState({ from: '19:00', to: '21:00' });
  const blocks = blocksOf(week);
  return (
    <Sheet title={t('availability.enter')} onClose={onClose}>
      <ChipChoice
        label={t('availability.day')}
        options={week.map((_, value) => ({ value, label: format.weekdayShort(value) }))}
        value={weekday}
        onChange={setWeekday}
      />
      <HoursFields value={hours} onChange={setHours} />
      <Button
        label={t('availability.add')}
        disabled={hours.to <= hours.from}
        onPress={() => onChange(weekOf([...blocks, { weekday, ...hours }]))}
      />
      {blocks.map((block) => {
        const what = `${format.weekday(block.weekday)} ${block.from}–${block.to}`;
        const remove = () => onChange(weekOf(blocks.filter((other) => other !== block)));
        return (
          <ListRow
            key={what}
            title={what}
            trailing={
              <IconButton
                icon={Trash}
                label={t('availability.removeThis', { what })}
                onPress={remove}
              />
            }
          />
        );
      })}
    </Sheet>
  );
}
