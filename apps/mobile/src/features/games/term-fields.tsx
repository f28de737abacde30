import type { LevelRange } from '@clubmatch/domain/games';
import type { Category } from '@clubmatch/domain/genders';
import { JustForFun, NoteField } from '../plans/fields';
import { CategoryChoice } from './category-choice';
import { LevelFields } from './level-fields';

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
  return (
    <>
      {openToClub && (
        <>
          <LevelFields value={value} onChange={onChange} />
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
      <NoteField value={value.note} onChange={(note) => onChange({ note })} />
    </>
  );
}
