export const gamesRefusals = {} as const;

export const games = {};
