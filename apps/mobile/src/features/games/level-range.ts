import { type LevelRange, inRange } from '@clubmatch/domain/games';
import { selfLevels } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';
import { useLevelNames } from '../members/level-names';

/** "any level", or "Club player – Strong" */
export function useLevelRange(range: LevelRange) {
  const { t } = useTranslation();
  const { nameOf } = useLevelNames();
  return selfLevels.every((level) => inRange(level, range))
    ? t('games.anyLevel')
    : [...new Set([range.lowestLevel, range.highestLevel].map(nameOf))].join(' – ');
}
