import { type } from 'arktype';
import { ById, ClubTime } from './fields';
import { madeFrom, memberRoute, unlocked } from './route';

const CalendarEvent = type({
  title: 'string',
  start: ClubTime,
  minutes: 'number',
  location: 'string',
  url: 'string',
  /** The same event as an iCalendar file. */
  file: 'string',
});
export type CalendarEvent = typeof CalendarEvent.infer;

export const calendar = {
  get: memberRoute('GET', '/calendar', 'Since when the member has a calendar link')
    .meta(madeFrom('profile'))
    .output(type({ since: ClubTime.or('null') })),
  renew: memberRoute('POST', '/calendar', 'Make a calendar link, and end the previous one')
    .meta(unlocked)
    .output(type({ url: 'string' })),
  revoke: memberRoute('DELETE', '/calendar', 'End the calendar link').meta(unlocked),
  event: memberRoute('GET', '/matches/{id}/calendar', 'One match, to add to a calendar')
    .meta(madeFrom('plans', 'club', 'courtList'))
    .input(ById)
    .output(CalendarEvent),
};
