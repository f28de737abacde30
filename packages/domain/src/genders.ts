/** Optional, and used only to make ladies', men's and mixed games. */
export const genders = ['female', 'male'] as const;
export type Gender = (typeof genders)[number];

export const categories = ['ladies', 'men', 'mixed'] as const;
export type Category = (typeof categories)[number];

type Known = Gender | null | undefined;

/** Whether a game of this category is for somebody. Without a category, it is for everybody. */
export function isFor(category: Category | null | undefined, gender: Known): boolean {
  if (!category) return true;
  return category === 'mixed'
    ? Boolean(gender)
    : gender === (category === 'ladies' ? 'female' : 'male');
}

/** Why a game of this category is not for somebody, or false if it is. */
export const categoryRefusal = (category: Category | null | undefined, gender: Known) =>
  !isFor(category, gender) && (gender ? 'other_category' : 'gender_needed');

/** In a mixed game, each gender has half of the seats. Somebody without one counts for neither. */
export const hasRoomInMixed = (gender: Known, seated: readonly Known[], seats: number) =>
  !gender || seated.filter((other) => other === gender).length < seats / 2;
