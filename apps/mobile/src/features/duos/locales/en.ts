export const en = { refusals: {} };
