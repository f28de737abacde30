import { setTimeout as wait } from 'node:timers/promises';
import { DAY, HOUR } from '@clubmatch/domain/dates';
import { seededRandom } from '../apps/server/src/testing/seeded-random';
import { adminActs } from './acts/admin';
import { arranging } from './acts/arranging';
import { byMail } from './acts/by-mail';
import { clubLife } from './acts/club-life';
import { doubles } from './acts/doubles';
import { evenings } from './acts/evenings';
import { inGroups, keepAGroup } from './acts/groups';
import { playing } from './acts/playing';
import type { Act } from './acts/turn';
import { audit } from './audit';
import { install, type Installation, type Kind } from './installation';
import { joinClub, type Member } from './joining';
import { isRefusal } from './phone';
import { keepLogbook, type Logbook } from './logbook';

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

/** Gives mail that was put off or interrupted two more days to arrive. */
async function awaitLastMails(site: Installation, logbook: Logbook): Promise<void> {
  site.post.setBusy(false);
  for (let hours = 0; hours < 48 && site.post.missing().length > 0; hours++) {
    await site.advance(HOUR);
    await wait(2_000);
  }
  for (const { address, words } of site.post.missing())
    logbook.breach(`Lost: the mail to ${address} with ${words}`);
  logbook.counts.mails = site.post.count();
}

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
      act({ ...member, club, site, logbook, now: site.now() }).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
        if (FAIR_REFUSALS.includes(error.status)) logbook.counts.refused++;
        else logbook.breach(error.message);
      });

    for (let day = 0; day < days; day++) {
      onDay?.(day);
      site.post.setBusy(day % 7 === 3);
      let actsToMishap = day < mishaps ? random.between(1, members.length * actsADay) : 0;
      let recovery: Promise<unknown> | undefined;
      await Promise.all(
        members.map(async (member, place) => {
          for (const act of place === 0 ? [keepAGroup, ...adminActs] : [])
            await perform(act, member);
          for (let done = 0; done < actsADay; done++) {
            if (--actsToMishap === 0) {
              recovery = site.mishaps[day % site.mishaps.length]?.();
              recovery?.catch(() => undefined);
            }
            await perform(member.random.pick(member.readsMail ? byMail : memberActs), member);
            member.listen();
          }
        }),
      );
      await recovery;
      await site.advance(DAY);
    }

    await awaitLastMails(site, logbook);
    await site.stopServers();
    await site.withDatabase((services) => audit(services, logbook));
    return logbook;
  } catch (cause) {
    throw new Error(['The season broke off.', ...logbook.breaches].join('\n'), { cause });
  } finally {
    await site.remove();
  }
}
