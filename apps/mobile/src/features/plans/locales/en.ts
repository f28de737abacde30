export const en = {
  day: 'Day',
  noStarts: 'No start is possible on this day',
  earlier: {
    title: 'Your first try did arrive',
    game: 'The game is open as you first sent it, without your changes. You can view it and call it off there.',
    challenge:
      'The challenge went out as you first sent it, without your changes. You can view it and withdraw it there.',
    show: 'View it',
    stay: 'Stay here',
  },
};
