export const notificationsRefusals = {} as const;

export const notifications = {};
