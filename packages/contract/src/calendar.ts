export const calendarRefusals = {} as const;

export const calendar = {};
