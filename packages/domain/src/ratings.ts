/** `duo` ranks fixed pairs, and `doubles` each player, whoever they played with. */
export const rankings = ['singles', 'duo', 'doubles'] as const;
export type Ranking = (typeof rankings)[number];

/** With so few results, a level is still mostly what its holder said it was. */
export const isNew = (matchesPlayed: number) => matchesPlayed < 3;
