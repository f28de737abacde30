export const en = {
  refusals: {
    unknown_time_zone: 'Choose a time zone from the list',
  },
};
