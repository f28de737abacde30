import { attentionKinds } from '@clubmatch/domain/attention';
import { type } from 'arktype';
import { ClubDate } from './fields';
import { adminRoute, madeFrom } from './route';

const Overview = type({
  /** Active entries on the member list, and how many of those have an account. */
  listed: 'number',
  registered: 'number',
  /** Oldest first, up to this week. `registered` is the total at the end of the week. */
  weeks: type({ monday: ClubDate, registered: 'number', matches: 'number' }).array(),
  /**
   * In those weeks: the club evenings and the groups that played, and how many different members
   * did.
   */
  evenings: 'number',
  groups: 'number',
  players: 'number',
  /** How many of those weeks' matches started in each hour. Hours without one are left out. */
  hours: type({ weekday: 'number', hour: 'number', matches: 'number' }).array(),
});
export type Overview = typeof Overview.infer;

export const overview = {
  attention: adminRoute('GET', '/admin/attention', 'What an admin has to see to, most urgent first')
    .meta(madeFrom('admin'))
    .output(
      type({ items: type({ kind: type.enumerated(...attentionKinds), count: 'number' }).array() }),
    ),
  get: adminRoute('GET', '/admin/overview', 'How the club uses the app')
    .meta(madeFrom('admin'))
    .output(Overview),
};
