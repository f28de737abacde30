import { MAX_NOTE } from '@clubmatch/domain/challenges';
import type { LevelRange } from '@clubmatch/domain/games';
import type { Category } from '@clubmatch/domain/genders';
import { selfLevels } from '@clubmatch/domain/joining';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '@/ui/field';
import { Select } from '@/ui/select';
import { TextField } from '@/ui/text-field';
import { JustForFun } from '../plans/just-for-fun';
import { CategoryChoice } from './category-choice';

const halfLevels = [1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

export type Terms = LevelRange & { category: Category | null; rated: boolean; note: string };

type Props = {
  value: Terms;
  onChange: (changes: Partial<Terms>) => void;
  /** The level and the category matter only for those who join unasked. */
  openToClub: boolean;
  hasGuest: boolean;
};

/** What a new game and an edited one share, besides their time. */
export function TermFields({ value, onChange, openToClub, hasGuest }: Props) {
  const { t } = useTranslation();
  const { lowestLevel, highestLevel } = value;
  const levels = halfLevels.map((level) => {
    const whole = selfLevels.find((each) => each === Math.floor(level)) ?? 1;
    return {
      value: level,
      label: t(`members.levelNames.level${whole}`) + (level > whole ? '+' : ''),
    };
  });
  return (
    <>
      {openToClub && (
        <>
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
          <CategoryChoice
            value={value.category}
            onChange={(category) => onChange({ category: category ?? null })}
          />
        </>
      )}
      <JustForFun
        rated={value.rated}
        hasGuest={hasGuest}
        onChange={(rated) => onChange({ rated })}
      />
      <TextField
        multiline
        label={t('challenges.note')}
        maxLength={MAX_NOTE}
        value={value.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
