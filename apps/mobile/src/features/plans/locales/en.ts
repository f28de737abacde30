export const en = {
  day: 'Day',
  noStarts: 'No start is possible on this day',
};
