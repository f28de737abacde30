import { countFreeCourts } from '@clubmatch/domain/courts';
import { HOUR } from '@clubmatch/domain/dates';
import type { Sport } from '@clubmatch/domain/sports';
import type { World } from '../../testing/world';
import { loadCourtPlan } from '../courts/plan';
import { addCourt } from '../courts/testing';

/** A club with an admin, two tennis courts and a padel court, all open day and night. */
export async function clubWithCourts(world: World) {
  const club = await world.club();
  const { api } = await club.member({ admin: true });
  const hours = { opens: '00:00', closes: '24:00' };
  const courts = {
    one: await addCourt(club, 'Baan 1', hours),
    two: await addCourt(club, 'Baan 2', hours),
    padel: await addCourt(club, 'Padel 2', { ...hours, sport: 'padel' }),
  };
  /** Free courts for an hour from a day and time in January 2027: `05T19:00`. */
  const free = (sport: Sport, time: string) =>
    club.act(async (scope) => {
      const start = Date.parse(`2027-01-${time}+01:00`);
      const span = { start, end: start + HOUR };
      return countFreeCourts(await loadCourtPlan(scope, span), sport, span, scope.now.getTime());
    });
  return { club, api, imports: api.imports, courts, free };
}
