export const availabilityRefusals = {} as const;

export const availability = {};
