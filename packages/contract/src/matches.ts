export const matchesRefusals = {} as const;

export const matches = {};
