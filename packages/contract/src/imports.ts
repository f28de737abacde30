export const importsRefusals = {} as const;

export const imports = {};
