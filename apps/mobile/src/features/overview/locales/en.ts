export const en = {
  registered: 'Members registered',
  ofListed: 'of {{listed}} on the list ({{percent}}%)',
  matches: 'Matches per week',
  thisWeek: 'played or planned this week',
  hours: 'Busy hours',
  weeks: 'Last {{weeks}} weeks',
  busiest: 'Most matches start on {{hours}}.',
  noMatches: 'Once members arrange matches, you see here when they play.',
};
