import { blocksOf, weekOf } from '@clubmatch/domain/slots';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button, IconButton } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { WeekdayChoice } from '@/ui/weekday-choice';
import { HoursFields } from './hours-fields';

type Props = { week: number[]; onChange: (week: number[]) => void; onClose: () => void };

/** Everything that the grid can do, without dragging. */
export function TimesSheet({ week, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const [dayMissing, setDayMissing] = useState(false);
  const [hours, setHours] = useState({ from: '19:00', to: '21:00' });
  const blocks = blocksOf(week);

  function add() {
    setDayMissing(weekdays.length === 0);
    onChange(weekOf([...blocks, ...weekdays.map((weekday) => ({ weekday, ...hours }))]));
    setWeekdays([]);
  }

  return (
    <Sheet title={t('availability.enter')} onClose={onClose}>
      <WeekdayChoice
        label={t('availability.days')}
        error={dayMissing && weekdays.length === 0 ? t('availability.dayMissing') : undefined}
        value={weekdays}
        onChange={setWeekdays}
      />
      <HoursFields value={hours} onChange={setHours} />
      <Button label={t('availability.add')} disabled={hours.to <= hours.from} onPress={add} />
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
