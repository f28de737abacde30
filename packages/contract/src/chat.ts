export const chatRefusals = {} as const;

export const chat = {};
