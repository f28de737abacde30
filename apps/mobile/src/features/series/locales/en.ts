export const en = {
  refusals: {
    organisers_only: 'Only an organiser can do this',
    start_out_of_reach: 'Choose a start that is still to come, within a year',
    last_date_before_first: 'The last date is before the first',
    ends_after_midnight: 'It must end by midnight',
    change_too_far_ahead: 'A change can start up to 8 weeks ahead',
    date_closed: 'This date can no longer be changed',
    date_overlaps: 'Another date is already planned for that time',
  },
};
