/** Optional, and used only to make ladies', men's and mixed games. */
export const genders = ['female', 'male'] as const;
export type Gender = (typeof genders)[number];
