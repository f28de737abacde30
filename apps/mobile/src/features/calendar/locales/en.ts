export const en = {
  refusals: {},
};
