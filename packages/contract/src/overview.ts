export const overviewRefusals = {} as const;

export const overview = {};
