import { MAX_MOMENTS, bestStart } from '@clubmatch/domain/challenges';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Column, Divider, Row } from '@/ui/layout';
import { Select } from '@/ui/select';
import { toast } from '@/ui/toast';
import { Checkbox } from '@/ui/toggles';
import { CourtBadge } from '../courts/court-badge';

type Props = {
  windows: { start: string; freeCourts: number | null }[][];
  minutes: number;
  value: string[];
  onChange: (starts: string[]) => void;
};

/** A row for each shared window. A ticked one that is long enough offers its other starts. */
export function MomentChoice({ windows, minutes, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="xs">
      {windows.map((starts, index) => {
        const picked = starts.find(({ start }) => value.includes(start));
        const shown = picked ?? bestStart(starts);
        if (!shown) return null;
        const others = value.filter((start) => start !== picked?.start);
        function toggle(start: string) {
          if (picked) onChange(others);
          else if (value.length < MAX_MOMENTS) onChange([...value, start]);
          else toast(t('challenges.limit', { limit: MAX_MOMENTS }));
        }
        return (
          <Column key={starts[0]?.start} gap="xs">
            {index > 0 && <Divider />}
            <Checkbox
              label={format.day(shown.start)}
              hint={format.range(shown.start, minutes)}
              value={Boolean(picked)}
              onChange={() => toggle(shown.start)}
              trailing={<CourtBadge free={shown.freeCourts} />}
            />
            {picked && starts.length > 1 && (
              <Row>
                <Select
                  chip
                  dense
                  label={t('challenges.start')}
                  options={starts.map(({ start }) => ({ value: start, label: format.time(start) }))}
                  value={picked.start}
                  onChange={(start) => onChange([...others, start])}
                />
              </Row>
            )}
          </Column>
        );
      })}
    </Card>
  );
}
