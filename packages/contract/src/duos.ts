export const duosRefusals = {} as const;

export const duos = {};
