export const clubsRefusals = {} as const;

export const clubs = {};
