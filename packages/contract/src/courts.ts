export const courtsRefusals = {} as const;

export const courts = {};
