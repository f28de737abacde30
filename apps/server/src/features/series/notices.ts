import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { subjectOf } from '../games/notices';
import type { StoredNotice } from '../notifications/notice-types';
import { defineNotice, notify } from '../notifications/notices';
import type { Series, SeriesDate } from './series';

export interface Named {
  name: string;
}

/** The `lookUp` of a notice about a series, one of its dates, or a court or match of such a date. */
export async function seriesName({ db }: ClubScope, notices: StoredNotice<unknown>[]) {
  const { rows } = await sql<{ id: string } & Named>`
    select notice.id, series.name from notice
    join series on series.id = coalesce(
      (select series_id from game where id = subject_id),
      (select date.series_id from game court join game date on date.id = court.date_id
       where court.id = subject_id or court.match_id = subject_id),
      subject_id)
    where notice.id = any (${notices.map(({ id }) => id)}::uuid[])`.execute(db);
  return new Map(rows.map(({ id, name }) => [id, { name }]));
}

const named = { kind: 'matches', lookUp: seriesName } as const;

const notices = {
  skipped: defineNotice<object, Named>('series.skipped', {
    ...named,
    endsPlan: true,
    nl: ({ name, when }) => [`${name} gaat niet door`, `Er wordt niet gespeeld op ${when}.`],
    en: ({ name, when }) => [`${name} is off`, `There is no play on ${when}.`],
  }),
  restored: defineNotice<object, Named>('series.restored', {
    ...named,
    nl: ({ name, when }) => [`${name} gaat toch door`, `Kijk of je meedoet op ${when}.`],
    en: ({ name, when }) => [`${name} is on after all`, `Check whether you are in on ${when}.`],
  }),
  moved: defineNotice<object, Named>('series.moved', {
    ...named,
    nl: ({ name, when }) => [`${name} is één keer verzet`, `Deze keer is het op ${when}.`],
    en: ({ name, when }) => [`${name} has moved, once`, `This time it is on ${when}.`],
  }),
  changed: defineNotice<object, Named>('series.changed', {
    ...named,
    nl: ({ name, when }) => [`${name} is gewijzigd`, `Bekijk de data vanaf ${when}.`],
    en: ({ name, when }) => [`${name} has changed`, `Check its dates from ${when} on.`],
  }),
  paused: defineNotice<object, Named>('series.paused', {
    ...named,
    endsPlan: true,
    nl: ({ name }) => [`${name} is gepauzeerd`, 'De komende data gaan niet door.'],
    en: ({ name }) => [`${name} is paused`, 'The coming dates are off.'],
  }),
  running: defineNotice<object, Named>('series.resumed', {
    ...named,
    nl: ({ name }) => [`${name} gaat weer door`, 'Er staan weer data gepland.'],
    en: ({ name }) => [`${name} is back on`, 'It has dates again.'],
  }),
  ended: defineNotice<object, Named>('series.ended', {
    ...named,
    endsPlan: true,
    nl: ({ name }) => [`${name} is gestopt`, 'De komende data gaan niet door.'],
    en: ({ name }) => [`${name} has ended`, 'The coming dates are off.'],
  }),
};

const signedUp = ({ seats }: SeriesDate) =>
  seats.flatMap(({ person, state }) => (state === 'in' || state === 'waiting' ? person.id : []));

export const tellOfDate = (
  scope: ClubScope,
  date: SeriesDate,
  notice: 'skipped' | 'restored' | 'moved',
) =>
  notify(scope, notices[notice], {
    to: signedUp(date),
    start: date.startsAt,
    subject: subjectOf(date),
  });

/** One notice for all these dates, to those who had a seat in one and to everybody in the chat. */
export async function tellOfSeries(
  scope: ClubScope,
  { id, kind, threadId }: Series,
  notice: 'changed' | Series['state'],
  dates: SeriesDate[],
  start = dates[0]?.startsAt,
): Promise<void> {
  const inChat = await scope.db
    .selectFrom('participant')
    .select('memberId')
    .where('threadId', '=', threadId)
    .execute();
  const to = [...inChat.map(({ memberId }) => memberId), ...dates.flatMap(signedUp)];
  notify(scope, notices[notice], { to, start, subject: { kind, id } });
}
