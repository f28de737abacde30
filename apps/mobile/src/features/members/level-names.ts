import { selfLevels } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';

/** Levels are shown and chosen by their words, since a Dutch player takes a 5 for speelsterkte 5. */
export function useLevelNames() {
  const { t } = useTranslation();
  const options = selfLevels.map((value) => ({
    value,
    label: t(`members.levelNames.level${value}`),
  }));
  const nameOf = (level: number) =>
    options.find(({ value }) => value === Math.round(level))?.label ?? '';
  return { options, nameOf };
}
