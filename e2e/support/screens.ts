/** Every screen of the app, as the demo club shows it. Pictures and accessibility checks walk this. */
import type { Page } from '@playwright/test';
import { inSystem } from '../../apps/server/src/platform/database/scopes';
import type { Server } from '../../apps/server/src/server';
import { apiAt } from '../../apps/server/src/testing/scenario';
import { sheetsFadedIn } from './accessibility';

export interface Stop {
  /** The first name of one of the demo's members, or `nobody`. */
  as: string;
  path: string;
  /** Texts or buttons to tap after arriving, each in English and in Dutch. */
  taps?: string[];
}

const MENU = 'Report or block|Melden of blokkeren';

export async function everyScreen({ services, tokens }: Server, url: string): Promise<Stop[]> {
  async function apiOf(name: string) {
    const session = await inSystem(services, ({ db }) =>
      db
        .selectFrom('session')
        .innerJoin('account', 'account.id', 'accountId')
        .select('session.id')
        .where('email', '=', `${name}@example.org`)
        .executeTakeFirstOrThrow(),
    );
    return apiAt(url, () => tokens.sign(session.id));
  }
  const [api, admin] = [await apiOf('sanne'), await apiOf('marijke')];
  const [junior] = (await admin.members.list({ filter: 'without_consent' })).items;
  const imported = (await admin.imports.undoable()).items.find(({ kind }) => kind === 'members');
  const { challenges, matches } = await api.agenda.get();
  const [result] = (await api.results.open()).items;
  const [thread] = (await api.chat.conversations({})).items;
  const [game] = (await api.games.list({ sport: 'padel', format: 'doubles' })).items;
  const [duo] = (await api.find.search({ sport: 'padel', format: 'doubles', days: 14 })).items;
  const [clubmate] = (await api.find.search({ sport: 'tennis', format: 'singles', days: 14 }))
    .items;

  const hosted = (await (await apiOf('fatima')).agenda.get()).games.find(({ actions }) =>
    actions.includes('edit'),
  );
  const [underWay, coming] = (await admin.evenings.list({})).items.map(
    ({ id }) => `/evening/${id}`,
  );
  const [group] = (await api.groups.list()).items;
  const [seeking] = (await api.groups.seeking({ sport: 'padel', format: 'doubles' })).items;
  const [played] = (await api.evenings.played({})).items;

  const stopsOf = (as: string, ...stops: (string | string[])[]) =>
    stops.map((stop) => {
      const [path = '', ...taps] = [stop].flat();
      return { as, path, taps };
    });
  return [
    ...stopsOf(
      'nobody',
      '/welcome',
      '/register',
      '/sign-in',
      '/sign-in-by-mail',
      '/sign-in-link?token=old',
      '/forgot-password',
      '/interest',
      '/reset-password?token=old',
      '/house-rules',
      '/privacy',
      '/delete-account',
      '/nowhere',
    ),
    ...stopsOf('fatima', `/game/${hosted?.id}`, `/game/edit?id=${hosted?.id}`),
    ...stopsOf(
      'sanne',
      '/find',
      ['/find', 'Padel'],
      ['/find', 'Padel', 'With a partner|Met een partner'],
      ['/find', 'Padel', 'Swap a player|Speler wisselen'],
      ['/find', 'Tennis', 'Doubles|Dubbel'],
      ['/find', 'Period|Periode'],
      ['/find', 'Search for a clubmate|Zoek een clubgenoot'],
      `/challenge/new?sport=tennis&format=singles&opponent=${clubmate?.id}`,
      [
        `/challenge/new?sport=padel&format=doubles&opponent=${duo?.id}`,
        'Another time|Een ander moment',
      ],
      '/agenda',
      '/inbox',
      `/challenge/${challenges[0]?.id}`,
      `/match/${matches.at(-1)?.id}`,
      `/match/${result?.match.id}`,
      [`/match/${result?.match.id}`, 'Dispute$|Betwisten$'],
      `/match/${result?.match.id}/report`,
      `/game/${game?.id}`,
      '/game/new?sport=padel&format=doubles',
      ['/game/new', 'Partner: empty seat|Partner: lege plek'],
      `/switch?clubId=${clubmate?.id}&memberId=${clubmate?.id}`,
      '/groups',
      '/group/new',
      `/group/${group?.id}`,
      `/group/edit?id=${group?.id}`,
      `/group/${seeking?.id}`,
      `/date/${group?.next?.id}`,
      [`/date/${group?.next?.id}`, 'Move this date|Deze datum verzetten'],
      '/evenings',
      `${underWay}`,
      `${coming}`,
      `/evening/${played?.id}`,
      '/invite',
      '/chats',
      `/chat/${thread?.id}`,
      [`/chat/${thread?.id}`, MENU],
      '/result/new',
      '/ranking',
      ['/ranking', 'How rating and level|Zo werken rating'],
      '/feed',
      `/member/${clubmate?.id}`,
      [`/member/${clubmate?.id}`, 'Play$|Spelen$'],
      [`/member/${clubmate?.id}`, MENU, 'Report this member|Dit lid melden'],
      '/profile',
      '/profile/edit',
      '/availability',
      '/notifications',
      '/calendar',
      '/blocked',
      '/account',
      ['/account', 'Change e-mail|E-mailadres wijzigen'],
      ['/account', 'Change password|Wachtwoord wijzigen'],
      '/account/delete',
    ),
    ...stopsOf(
      'daan',
      '/agenda',
      ['/find', 'Padel'],
      ['/partners', 'Padel'],
      ['/partners', 'Look for a partner|Zoek een partner'],
      '/clubs',
      ['/clubs', 'Add a family member|Gezinslid toevoegen'],
    ),
    // He is not confirmed, so every path shows the waiting screen.
    ...stopsOf('wim', '/find'),
    ...stopsOf(
      'marijke',
      ...[
        '',
        '/members',
        '/members/56789012',
        `/members/${junior?.federationNo}`,
        '/reports',
        '/import/members',
        `/import/${imported?.id}`,
        '/courts',
        '/bookings',
        '/import/bookings',
        '/feed',
        '/disputes',
        '/overview',
        '/invite',
        '/mailing',
        '/announcements',
        '/settings',
        '/log',
        '/evenings',
      ].map((path) => `/admin${path}`),
      ['/admin/members', 'Add member|Lid toevoegen'],
      ['/admin/courts', 'Add a court|Baan toevoegen'],
      ['/admin/bookings', 'Add a booking|Reservering toevoegen'],
      ['/admin/announcements', 'New announcement|Nieuwe mededeling'],
      '/evening/new',
      `${underWay}`,
      [`${underWay}`, 'Baan 1'],
      [`${underWay}`, 'Swap two players|Twee spelers wisselen'],
      [`${underWay}`, 'Change the courts|Banen van deze datum'],
      [`${underWay}`, 'Players|Spelers', 'Lotte Jansen'],
      `${coming}`.replace('/evening/', '/evening/edit?id='),
    ),
  ];
}

/**
 * Starting the app costs more than any screen, so an app that runs is sent there as the browser's
 * Back would. It then builds its screens anew from the address.
 */
async function visit(page: Page, path: string) {
  if (page.url() === 'about:blank') return void (await page.goto(path));
  if (await page.getByRole('dialog').count()) await closeSheet(page);
  // The router leaves a screen as it is if the address stays the same.
  if (page.url() === new URL(path, page.url()).href) await visit(page, '/elsewhere');
  const before = await page.getByRole('main').first().elementHandle();
  await page.evaluate((to) => {
    history.replaceState(null, '', to);
    // Code that runs in this call may use eval, and arktype would conclude that it always may.
    setTimeout(() => dispatchEvent(new PopStateEvent('popstate')));
  }, path);
  await before?.waitForElementState('hidden');
}

/** A sheet ignores Escape while it fades in. */
export async function closeSheet(page: Page): Promise<void> {
  await sheetsFadedIn(page);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Resolves once the screen has its heading and nothing on it is loading. */
export async function arriveAt(page: Page, { path, taps = [] }: Omit<Stop, 'as'>): Promise<void> {
  const settled = async () => {
    const loading = page.getByRole('progressbar', { name: /^(Loading|Laden)/ });
    await page.getByRole('heading').first().waitFor();
    do {
      await loading.first().waitFor({ state: 'detached' });
      // What has just arrived may ask for more, and a list draws its rows a frame late.
      await page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => setTimeout(done))),
      );
    } while (await loading.count());
    await sheetsFadedIn(page);
  };
  await visit(page, path);
  await settled();
  for (const text of taps) {
    const name = new RegExp(`^(${text})`);
    await page
      .getByText(name)
      .or(page.getByRole('button', { name }))
      .filter({ visible: true })
      .first()
      .click();
    await settled();
  }
}
