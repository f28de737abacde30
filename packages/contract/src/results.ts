export const resultsRefusals = {} as const;

export const results = {};
