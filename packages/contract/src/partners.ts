export const partnersRefusals = {} as const;

export const partners = {};
