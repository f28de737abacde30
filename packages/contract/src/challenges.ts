export const challengesRefusals = {} as const;

export const challenges = {};
