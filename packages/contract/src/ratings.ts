export const ratingsRefusals = {} as const;

export const ratings = {};
