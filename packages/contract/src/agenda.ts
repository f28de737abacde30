export const agendaRefusals = {} as const;

export const agenda = {};
