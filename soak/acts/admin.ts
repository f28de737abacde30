import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { challenge } from './arranging';
import { announce } from './by-mail';
import { runEvening } from './evenings';
import { type Act, dateIn, words } from './turn';

const asUpload = (...lines: string[]) => ({ content: btoa(lines.join('\n')) });

const bookCourts: Act = async (turn) => {
  const { api, logbook, random } = turn;
  const date = dateIn(turn, 1);
  const court = random.pick((await api.courts.day({ date })).courts);
  const [note, hours] = [words(), { from: '19:00', to: '20:00', weeks: 1 }];
  await api.courts.book({ id: randomUUID(), courtIds: [court.id], date, note, ...hours });
  logbook.promise(`booking ${note}`, sql`court_booking where note = ${note}`);
  await api.courts.vouch();
  if (random.chance(0.2))
    await api.imports.importBookings(asUpload('Baan;Datum;Van;Tot', `${court.name};${date};20;21`));
};

const rule: Act = async ({ api, logbook, random }) => {
  const confirmed = (await api.results.confirmed({})).items.slice(0, 1);
  const disputes = (await api.results.disputes({})).items;
  for (const { match, report, status, mayRule } of [...disputes, ...confirmed]) {
    const { id } = match;
    if (!mayRule || !report) continue;
    if (status === 'disputed' && random.chance(0.7)) {
      await api.results.uphold({ id, reportId: report.id });
    } else {
      await api.results.void({ id });
      logbook.promise(`voided ${id}`, sql`match where id = ${id} and status = 'void'`);
    }
  }
};

const keepOrder: Act = async ({ api }) => {
  await Promise.all([api.overview.get(), api.clubs.log({}), api.members.list({})]);
  for (const { id, reason } of (await api.safety.reports({})).items)
    if (reason === 'spam') await api.safety.settleReport({ id, remove: false, suspend: false });
};

/** Somebody joins, makes plans, and is gone again in one of the four ways. */
const seeOffNewcomer: Act = async (turn) => {
  const { api, club, logbook, random } = turn;
  const newcomer = await club.welcome();
  const { id, federationNo, account } = newcomer;
  await challenge({ ...turn, ...newcomer });
  await newcomer.api.accounts.download();
  await random.pick([
    () => newcomer.api.accounts.delete(account),
    () => api.members.release({ id }),
    () => api.members.setActive({ federationNo, active: false }),
    () => api.safety.setSuspended({ federationNo, suspended: true }),
  ])();
  logbook.promise(
    `leaving ${id}`,
    sql`member join list_entry using (federation_no)
      where id = ${id} and (display_name is null or suspended or not active)`,
  );
};

/** Each of these, every day. */
export const adminActs = [announce, runEvening, bookCourts, rule, keepOrder, seeOffNewcomer];
