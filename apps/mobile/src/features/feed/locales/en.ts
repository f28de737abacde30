export const en = {
  refusals: {
    kudos_own_match: "You can't give kudos to your own match",
  },
};
