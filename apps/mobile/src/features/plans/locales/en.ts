export const en = {
  day: 'Day',
  forFun: 'Just for fun',
  forFunHint: 'The result changes no ranking or level.',
  noStarts: 'No start is possible on this day',
  timeUnfit:
    '{{time}} is not possible: the courts are closed for part of it, or somebody already plays then. Pick another start.',
  ownBooking: {
    question: '{{court}} has been booked at the club for this time. Is that your booking?',
    yes: 'Yes, ours',
    no: 'Not ours',
  },
  earlier: {
    title: 'Your first try did arrive',
    game: 'The game is open as you first sent it, without your changes. You can view it and call it off there.',
    challenge:
      'The challenge went out as you first sent it, without your changes. You can view it and withdraw it there.',
    show: 'View it',
    stay: 'Stay here',
  },
};
