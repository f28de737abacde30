import { DAY } from '@clubmatch/domain/dates';
import { seededRandom } from '../apps/server/src/testing/seeded-random';
import { adminActs } from './acts/admin';
import { arranging } from './acts/arranging';
import { clubLife } from './acts/club-life';
import { doubles } from './acts/doubles';
import { evenings } from './acts/evenings';
import { inGroups, keepAGroup } from './acts/groups';
import { playing } from './acts/playing';
import type { Act } from './acts/turn';
import { audit } from './audit';
import { install, type Kind } from './installation';
import { joinClub, type Member } from './joining';
import { isRefusal } from './phone';
import { keepLogbook } from './logbook';

interface Plan {
  kind: Kind;
  seed: number;
  members: number;
  days: number;
  /** What each member does in a day. */
  actsADay: number;
  /** At most one a day. */
  mishaps: number;
  onDay?: (day: number) => void;
}

const memberActs = [...arranging, ...doubles, ...playing, ...clubLife, ...inGroups, ...evenings];

/** Others got there first, or the rules say no. Anything else is a fault. */
const FAIR_REFUSALS = [403, 404, 409, 429];

/** Every member acts at once, day after day, while servers and the database fail under them. */
export async function playSeason(plan: Plan) {
  const { kind, seed, days, actsADay, mishaps, onDay } = plan;
  const logbook = keepLogbook();
  const random = seededRandom(seed);
  const site = await install(kind, logbook);
  try {
    const club = await joinClub(site, logbook, plan);
    const { members } = club;
    const perform = (act: Act, member: Member) =>
      act({ ...member, club, logbook, now: site.now() }).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
        if (FAIR_REFUSALS.includes(error.status)) logbook.counts.refused++;
        else logbook.breach(error.message);
      });

    for (let day = 0; day < days; day++) {
      onDay?.(day);
      let actsToMishap = day < mishaps ? random.between(1, members.length * actsADay) : 0;
      let recovery: Promise<unknown> | undefined;
      await Promise.all(
        members.map(async (member, place) => {
          for (const act of place === 0 ? [keepAGroup, ...Object.values(adminActs)] : [])
            await perform(act, member);
          for (let done = 0; done < actsADay; done++) {
            if (--actsToMishap === 0) {
              recovery = site.mishaps[day % site.mishaps.length]?.();
              recovery?.catch(() => undefined);
            }
            await perform(member.random.pick(memberActs), member);
            member.listen();
          }
        }),
      );
      await recovery;
      await site.advance(DAY);
    }

    await site.stopServers();
    await site.withDatabase((services) => audit(services, logbook));
    return logbook;
  } catch (cause) {
    throw new Error(['The season broke off.', ...logbook.breaches].join('\n'), { cause });
  } finally {
    await site.remove();
  }
}
