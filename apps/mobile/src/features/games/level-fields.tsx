import type { LevelRange } from '@clubmatch/domain/games';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/ui/field';
import { Select } from '@/ui/select';
import { useLevelNames } from '../members/level-names';

const halfLevels = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

type Props = { value: LevelRange; onChange: (range: LevelRange) => void };

/** Moving one end of the range past the other takes that along. */
export function LevelFields({ value: { lowestLevel, highestLevel }, onChange }: Props) {
  const { t } = useTranslation();
  const { nameOf } = useLevelNames();
  const levels = halfLevels.map((value) => ({ value, label: nameOf(value) }));
  return (
    <FieldRow>
      <Select
        grow
        label={t('games.lowestLevel')}
        options={levels}
        value={lowestLevel}
        onChange={(level) =>
          onChange({ lowestLevel: level, highestLevel: Math.max(level, highestLevel) })
        }
      />
      <Select
        grow
        label={t('games.highestLevel')}
        options={levels}
        value={highestLevel}
        onChange={(level) =>
          onChange({ lowestLevel: Math.min(level, lowestLevel), highestLevel: level })
        }
      />
    </FieldRow>
  );
}
