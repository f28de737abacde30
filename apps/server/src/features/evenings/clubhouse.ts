/** The round that is on, large, for a screen in the clubhouse and for the printer. */
import { MINUTE } from '@clubmatch/domain/dates';
import { eveningClosesAt, eveningOpensAt } from '@clubmatch/domain/evenings';
import type { Language } from '@clubmatch/domain/languages';
import { NEUTRAL_NAME } from '@clubmatch/domain/names';
import { shortName } from '@clubmatch/domain/short-names';
import { wallTime } from '@clubmatch/domain/zone';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { type ClubScope, inClub, inSystem } from '../../platform/database/scopes';
import { html } from '../../platform/pages/html';
import type { Page } from '../../platform/pages/layout';
import { mountPage, pagePath } from '../../platform/pages/mount';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { CLUBHOUSE_SCRIPT, CLUBHOUSE_STYLE } from './clubhouse-look';
import { type EveningRow, readEvening } from './evening';
import { type StoredRound, readNight, standingsOf } from './night';

const WORDS = {
  nl: {
    round: 'Ronde',
    court: 'Baan',
    and: 'en',
    sittingOut: 'Aan de kant',
    standings: 'Stand',
    finalStandings: 'Eindstand',
    perRound: 'Punten per ronde',
    soon: 'De eerste ronde komt eraan',
    over: 'Bedankt voor het spelen',
    left: (minutes: number) => (minutes > 0 ? `Nog ${minutes} min` : 'De tijd is om'),
    print: 'Afdrukken',
  },
  en: {
    round: 'Round',
    court: 'Court',
    and: 'and',
    sittingOut: 'Sitting out',
    standings: 'Standings',
    finalStandings: 'Final standings',
    perRound: 'Points per round',
    soon: 'The first round is coming up',
    over: 'Thanks for playing',
    left: (minutes: number) => (minutes > 0 ? `${minutes} min left` : 'Time is up'),
    print: 'Print',
  },
};

const PLACES_SHOWN = 10;

export const screenPathOf = ({ screenToken }: EveningRow, language: Language) =>
  pagePath('clubhouse', `${language}-${screenToken}`);

const initials = (name: string) => name.replace(/(\S)\S*\s*/gu, '$1').toUpperCase();

/** Never a whole surname: Jan Bakker and Jan Bos are Jan Ba. and Jan Bo. */
function shortest(name: string, others: string[]): string {
  const short = shortName(name, others);
  const [first, ...rest] = name.split(/\s+/);
  const surname = rest.at(-1);
  return short === name && surname ? `${first} ${[...surname].slice(0, 2).join('')}.` : short;
}

/**
 * Anybody in the clubhouse can read along, so a junior whom not everybody may meet has initials
 * only.
 */
async function shortNames({ db, zone, now }: ClubScope, ids: string[], language: Language) {
  const { rows } = await sql<{ id: string; name: string; isPublic: boolean }>`
    select id, display_name as name,
           circles_of(birth_date, consent, ${wallTime(zone, now).date}) & 1 = 1 as is_public
    from member left join list_entry using (federation_no)
    where id = any (${ids}::uuid[]) and display_name is not null`.execute(db);
  const shown = rows.flatMap(({ name, isPublic }) => (isPublic ? name : []));
  const names = new Map(
    rows.map(({ id, name, isPublic }) => [id, isPublic ? shortest(name, shown) : initials(name)]),
  );
  return (id: string) => names.get(id) ?? NEUTRAL_NAME[language];
}

async function clubhousePage(scope: ClubScope, id: string, language: Language): Promise<Page> {
  const words = WORDS[language];
  const now = +scope.now;
  const evening = await readEvening(scope, id);
  const { startsAt, endsAt, closedAt, style } = evening;
  if (evening.isOff || now < eveningOpensAt(+startsAt) || now >= eveningClosesAt(+endsAt))
    throw notFound();

  const { rounds, players } = await readNight(scope, id);
  const ids = players.map(({ person }) => person.id);
  const nameOf = await shortNames(scope, ids, language);
  const round = closedAt ? undefined : rounds.at(-1);
  const standings = standingsOf(style, rounds);
  const figure = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const team = (teamIds: string[], points?: number) =>
    html`<p class="line">
      <span
        >${teamIds.map((each, place) => html`${place > 0 && ` ${words.and} `}<span class="name">${nameOf(each)}</span>`)}</span
      ><b class="points">${points}</b>
    </p>`;
  const courts = ({ pairings, sittingOut, endsAt: until }: StoredRound) =>
    html`${
        until &&
        html`<p class="clock">${words.left(Math.ceil((Date.parse(until) - now) / MINUTE))}</p>`
      }
      <div class="courts">
        ${pairings.map(
          ({ court, position, a, b, score }) =>
            html`<section class="card">
              <h2>${court ?? `${words.court} ${position}`}</h2>
              ${team(a, score?.a)} ${team(b, score?.b)}
            </section>`,
        )}
      </div>
      ${
        sittingOut.length > 0 &&
        html`<p class="side"><b>${words.sittingOut}:</b> ${sittingOut.map(nameOf).join(', ')}</p>`
      }`;
  const table = html`<section class="card standings">
    <h2>${words.standings} · ${words.perRound}</h2>
    <div class="places">
      ${standings.slice(0, closedAt ? undefined : PLACES_SHOWN).map(
        (tally) =>
          html`<p class="line">
            <span>${tally.place ?? '–'} &nbsp;${nameOf(tally.id)}</span>
            <b>${figure.format(tally.points / tally.rounds)}</b>
          </p>`,
      )}
    </div>
  </section>`;

  const ending = standings.length > 0 ? words.finalStandings : words.over;
  return {
    language,
    overline: evening.name,
    title: round ? `${words.round} ${round.number}` : closedAt ? ending : words.soon,
    body: html`${round && courts(round)} ${standings.length > 0 && table}
      <button class="button plain" id="print">${words.print}</button>`,
    style: CLUBHOUSE_STYLE,
    script: CLUBHOUSE_SCRIPT,
  };
}

/** The link starts with the language of the organiser who opened it. */
const LINK = /^(nl|en)-([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export function mountClubhouse(app: FastifyInstance, services: Services): void {
  mountPage(app, 'clubhouse', {
    async show(link) {
      const [, language, token] = LINK.exec(link) ?? [];
      if (!token) throw notFound();
      const { clubId, gameId } = await inSystem(services, ({ db }) =>
        db
          .selectFrom('evening')
          .innerJoin('club', 'club.id', 'evening.clubId')
          .select(['clubId', 'gameId'])
          .where('screenToken', '=', token)
          .where('affiliated', '=', true)
          .executeTakeFirstOrThrow(notFound),
      );
      return inClub(services, clubId, 'read', (scope) =>
        clubhousePage(scope, gameId, language as Language),
      );
    },
  });
}
