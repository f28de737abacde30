export const en = {
  free_one: '{{count}} court free',
  free_other: '{{count}} courts free',
  noneFree: 'No court free',
  unknown: 'Court status unknown',
  notReserved: 'Not reserved yet',
  booked: '{{court}} booked',
  refusals: {
    court_name_taken: 'There is already a court with this name',
    too_many_courts: 'A club can have up to {{limit}} courts',
    closes_before_opening: 'Choose a closing time after the opening time',
    booking_ends_before_start: 'Choose an end after the start',
    court_booked_by_others: 'Other players have already recorded that court for this time',
  },
};
