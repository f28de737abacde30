export const findRefusals = {} as const;

export const find = {};
