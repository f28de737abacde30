export const safetyRefusals = {} as const;

export const safety = {};
