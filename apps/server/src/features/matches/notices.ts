import { defineNotice, notify } from '../notifications/notices';
import { type ActingScope, type MatchState, type MatchSubscriber, playingIn } from './life/events';

const notices = {
  off: defineNotice('match.off', {
    kind: 'matches',
    endsPlan: true,
    nl: ({ when }) => ['Wedstrijd gaat niet door', `Je wedstrijd van ${when} is afgezegd.`],
    en: ({ when }) => ['Match is off', `Your match on ${when} was called off.`],
  }),
  backOn: defineNotice('match.backOn', {
    kind: 'matches',
    nl: ({ when }) => [
      'Wedstrijd gaat toch door',
      `Je wedstrijd van ${when} was per ongeluk afgezegd.`,
    ],
    en: ({ when }) => ['Match is back on', `Your match on ${when} was called off by mistake.`],
  }),
  moveProposed: defineNotice('match.moveProposed', {
    kind: 'matches',
    needsAnswer: true,
    nl: ({ actor, when }) => ['Wedstrijd verzetten?', `${actor} stelt ${when} voor.`],
    en: ({ actor, when }) => ['Move the match?', `${actor} suggests ${when}.`],
  }),
  moved: defineNotice('match.moved', {
    kind: 'matches',
    nl: ({ when }) => ['Wedstrijd verzet', `Jullie spelen nu op ${when}.`],
    en: ({ when }) => ['Match moved', `You now play on ${when}.`],
  }),
  notMoved: defineNotice('match.notMoved', {
    kind: 'matches',
    nl: ({ when }) => ['Wedstrijd niet verzet', `Het blijft ${when}.`],
    en: ({ when }) => ['Match not moved', `It stays on ${when}.`],
  }),
  teamsChanged: defineNotice('match.teamsChanged', {
    kind: 'matches',
    nl: ({ actor, when }) => ['Andere teams', `${actor} heeft de teams voor ${when} veranderd.`],
    en: ({ actor, when }) => ['Teams changed', `${actor} changed the teams for ${when}.`],
  }),
  substitute: defineNotice('match.substitute', {
    kind: 'matches',
    nl: ({ actor, when }) => ['Invaller gevonden', `${actor} valt in op ${when}.`],
    en: ({ actor, when }) => ['Substitute found', `${actor} steps in on ${when}.`],
  }),
  returned: defineNotice('match.returned', {
    kind: 'matches',
    nl: ({ actor, when }) => ['Toch compleet', `${actor} speelt toch mee op ${when}.`],
    en: ({ actor, when }) => ['Back in', `${actor} plays on ${when} after all.`],
  }),
  replaced: defineNotice('match.replaced', {
    kind: 'matches',
    // The match is closed to whoever was replaced.
    opens: () => '/agenda',
    nl: ({ actor, when }) => ['Invaller gevonden', `${actor} neemt je plek op ${when} over.`],
    en: ({ actor, when }) => ['Substitute found', `${actor} takes your seat on ${when}.`],
  }),
};

const tell = (
  scope: ActingScope,
  match: MatchState,
  notice: keyof typeof notices,
  { to = playingIn(match), start = match.startsAt, actorId = scope.memberId } = {},
) =>
  notify(scope, notices[notice], { to, start, actorId, subject: { kind: 'match', id: match.id } });

/** Whoever dropped out may still take their place back, so they hear of a move or a cancellation. */
const everybodyIn = ({ players }: MatchState) => ({ to: players.map(({ id }) => id) });

/** Games tell of a match that they made and of a drop-out, and challenges of being accepted. */
export const matchNotices: MatchSubscriber = {
  moveSuggested: (scope, { match, start }) => tell(scope, match, 'moveProposed', { start }),
  suggestionDropped: (scope, { match }) => tell(scope, match, 'notMoved'),
  moved: (scope, { match }) => tell(scope, match, 'moved', everybodyIn(match)),
  calledOff(scope, { match }) {
    // A match that was played with an empty seat is closed by a job afterwards, which is no news.
    if (scope.memberId || match.endsAt > scope.now) tell(scope, match, 'off', everybodyIn(match));
  },
  async reinstated(scope, { match }) {
    // Otherwise the Agenda would go on saying that the match is off.
    await scope.db
      .deleteFrom('notice')
      .where('memberId', 'in', everybodyIn(match).to)
      .where('type', '=', notices.off.name)
      .where('subjectId', '=', match.id)
      .execute();
    tell(scope, match, 'backOn');
  },
  teamsChanged: (scope, { match }) => tell(scope, match, 'teamsChanged'),
  substituted(scope, { match, memberId, leaverId }) {
    // The notices name the substitute, and skip whoever arranged it.
    const tellOf = (notice: keyof typeof notices, ids: string[]) =>
      tell(scope, match, notice, {
        to: ids.filter((id) => id !== scope.memberId),
        actorId: memberId,
      });
    tellOf(memberId === leaverId ? 'returned' : 'substitute', playingIn(match));
    if (memberId !== leaverId) tellOf('replaced', [leaverId]);
  },
};
