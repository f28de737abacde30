import type { LevelRange } from '@clubmatch/domain/games';
import { selfLevels } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/ui/field';
import { Select } from '@/ui/select';

const halfLevels = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

type Props = { value: LevelRange; onChange: (range: LevelRange) => void };

/** Moving one end of the range past the other takes that along. */
export function LevelFields({ value: { lowestLevel, highestLevel }, onChange }: Props) {
  const { t } = useTranslation();
  const levels = halfLevels.map((level) => {
    const whole = selfLevels.find((each) => each === Math.floor(level)) ?? 1;
    return {
      value: level,
      label: t(`members.levelNames.level${whole}`) + (level > whole ? '+' : ''),
    };
  });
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
