import { selfLevels } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';

/** Levels are shown and chosen by their words, since a Dutch player takes a 5 for speelsterkte 5. */
export function useLevelNames() {
  const { t } = useTranslation();
  const options = selfLevels.map((value) => ({
    value,
    label: t(`members.levelNames.level${value}`),
  }));
  /** To the nearest half: 3.5 is "Club player+". */
  function nameOf(level: number) {
    const halves = Math.round(level * 2);
    const whole = options.find(({ value }) => value === Math.floor(halves / 2));
    return whole ? whole.label + (halves % 2 ? '+' : '') : '';
  }
  return { options, nameOf };
}
