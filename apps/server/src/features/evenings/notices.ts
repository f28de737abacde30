import { shortName } from '@clubmatch/domain/short-names';
import { sql } from 'kysely';
import type { ActingScope } from '../matches/life/events';
import { defineNotice, notify } from '../notifications/notices';
import { seriesName } from '../series/notices';
import type { EveningRow } from './evening';

export const eveningNotices = {
  signUp: defineNotice<object, { name: string }>('evening.signUp', {
    kind: 'games',
    toMany: true,
    lookUp: seriesName,
    nl: ({ name, when }) => [name, `Doe je mee op ${when}?`],
    en: ({ name, when }) => [name, `Will you play on ${when}?`],
  }),
  near: defineNotice<object, { name: string }>('evening.near', {
    kind: 'reminders',
    lookUp: seriesName,
    nl: ({ name, when }) => [name, `Je doet mee op ${when}. Check in als je op de club bent.`],
    en: ({ name, when }) => [name, `You play on ${when}. Check in when you are at the club.`],
  }),
  added: defineNotice<object, { name: string }>('evening.added', {
    kind: 'matches',
    lookUp: seriesName,
    nl: ({ name, actor, when }) => [name, `${actor} heeft je opgegeven voor ${when}.`],
    en: ({ name, actor, when }) => [name, `${actor} signed you up for ${when}.`],
  }),
  corrected: defineNotice<object, { name: string }>('evening.corrected', {
    kind: 'results',
    lookUp: seriesName,
    nl: ({ name, actor, when }) => [
      name,
      `${actor} heeft een score van jou van ${when} verbeterd.`,
    ],
    en: ({ name, actor, when }) => [name, `${actor} corrected a score of yours from ${when}.`],
  }),
  removed: defineNotice<object, { name: string }>('evening.removed', {
    kind: 'matches',
    endsPlan: true,
    lookUp: seriesName,
    nl: ({ name, actor, when }) => [name, `${actor} heeft je afgemeld voor ${when}.`],
    en: ({ name, actor, when }) => [name, `${actor} took you off the list for ${when}.`],
  }),
};

export const tellOfEvening = (
  scope: ActingScope,
  { id, startsAt }: EveningRow,
  notice: keyof typeof eveningNotices,
  to: string[],
) =>
  notify(scope, eveningNotices[notice], { to, start: startsAt, subject: { kind: 'evening', id } });

interface Placed {
  /** Null for somebody who sits out. */
  position: number | null;
  court: string | null;
  partners: string[];
  opponents: string[];
}

const roundDrawn = defineNotice<{ round: number }, Placed>('evening.round', {
  kind: 'matches',
  outsideInbox: true,
  pushOnly: true,
  nl: ({ round, position, court, partners: [partner], opponents }) =>
    position === null
      ? [`Ronde ${round}`, 'Je staat deze ronde aan de kant.']
      : [
          `Ronde ${round}, ${court ?? `baan ${position}`}`,
          `${partner ? `Met ${partner} tegen` : 'Tegen'} ${opponents.join(' en ')}.`,
        ],
  en: ({ round, position, court, partners: [partner], opponents }) =>
    position === null
      ? [`Round ${round}`, 'You sit this round out.']
      : [
          `Round ${round}, ${court ?? `court ${position}`}`,
          `${partner ? `With ${partner} against` : 'Against'} ${opponents.join(' and ')}.`,
        ],
  // Reads the round as it stands, so a push that is late never names a draw that was replaced.
  async lookUp({ db }, notices) {
    const namesOn = (own: boolean) => sql`array(
      select display_name from member
      where member.id = any (case when (notice.member_id = any (a)) = ${own} then a else b end)
        and member.id <> notice.member_id and display_name is not null)`;
    const { rows } = await sql<Placed & { id: string }>`
      select notice.id, position, court, ${namesOn(true)} as partners, ${namesOn(false)} as opponents
      from notice left join pairing
        on (game_id, round) = (subject_id, (details ->> 'round')::integer) and notice.member_id = any (a || b)
      where notice.id = any (${notices.map(({ id }) => id)}::uuid[])`.execute(db);
    const everybody = [...new Set(rows.flatMap((row) => [...row.partners, ...row.opponents]))];
    const short = (names: string[]) => names.map((name) => shortName(name, everybody));
    return new Map(
      rows.map((row) => [
        row.id,
        { ...row, partners: short(row.partners), opponents: short(row.opponents) },
      ]),
    );
  },
});

export const tellOfRound = (scope: ActingScope, { id }: EveningRow, round: number, to: string[]) =>
  notify(scope, roundDrawn, { to, subject: { kind: 'evening', id }, values: { round } });
