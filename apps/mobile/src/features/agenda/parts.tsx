import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/client/club-clock';
import { ChallengeCard } from '../challenges/challenge-card';
import { asOf } from '../challenges/as-of';
import { InviteCard } from '../duos/invite-card';
import { EveningCard } from '../evenings/evening-card';
import { RefusedScores } from '../evenings/unsent-scores';
import { useUnsentScores } from '../evenings/queries';
import { GameCard } from '../games/game-card';
import { useGroupsInAgenda } from '../groups/in-agenda';
import { MatchCard } from '../matches/match-card';
import { MoveProposal } from '../matches/moving';
import { useOpenResults, useUnsentAdditions, useUnsentReports } from '../results/queries';
import { ResultCard } from '../results/result-card';
import { RefusedReport, UnsentAddition } from '../results/unsent';
import { useAgenda } from '../plans/queries';

export const partNames = ['incoming', 'coming', 'played', 'outgoing', 'calledOff'] as const;

/** The Agenda's cards, by part. Whatever needs an answer is `incoming`. */
export function useAgendaParts() {
  const query = useAgenda();
  const results = useOpenResults();
  const unsent = useUnsentReports();
  const additions = useUnsentAdditions();
  const courtScores = useUnsentScores();
  const groups = useGroupsInAgenda();
  const now = useNow();
  const {
    challenges = [],
    matches = [],
    calledOff = [],
    duoInvites = [],
    games = [],
    evenings = [],
  } = query.data ?? {};
  const parts: Record<(typeof partNames)[number], ReactElement[]> = {
    incoming: [],
    coming: [],
    outgoing: [],
    played: [],
    calledOff: calledOff.map((match) => <MatchCard key={match.id} match={match} linked />),
  };
  const coming: { start: string; card: ReactElement }[] = [];
  const partFor = (needsAnswer: boolean) => (needsAnswer ? parts.incoming : parts.outgoing);

  for (const challenge of challenges.map((saved) => asOf(saved, now))) {
    if (challenge.status !== 'pending') continue;
    const open = () => router.push(`/challenge/${challenge.id}`);
    partFor(challenge.ourTurn).push(
      <ChallengeCard key={challenge.id} challenge={challenge} onOpen={open} />,
    );
  }
  // The game that is a court of a group's date is shown on that date's card.
  for (const game of games.filter(({ id }) => !groups.courtGameIds.includes(id)))
    partFor(game.mine === 'invited').push(<GameCard key={game.id} game={game} linked />);
  for (const invite of duoInvites)
    partFor(invite.incoming).push(<InviteCard key={invite.id} invite={invite} />);
  for (const match of matches) {
    if (match.proposal?.ours === false)
      parts.incoming.push(<MoveProposal key={match.id} match={match} />);
    const card = <MatchCard key={match.id} match={match} linked />;
    if (Date.parse(match.start) <= now) parts.played.push(card);
    else coming.push({ start: match.start, card });
  }
  for (const { part, start, card } of groups.entries)
    if (start) coming.push({ start, card });
    else parts[part].push(card);
  for (const evening of evenings) {
    const card = <EveningCard key={evening.id} evening={evening} linked />;
    coming.push({ start: evening.start, card });
  }
  coming.sort((one, other) => Date.parse(one.start) - Date.parse(other.start));
  parts.coming.push(...coming.map(({ card }) => card));
  for (const result of results.toAnswer)
    parts.incoming.push(<ResultCard key={result.match.id} result={result} />);
  for (const result of results.waiting)
    parts.outgoing.push(<ResultCard key={result.match.id} result={result} />);

  for (const addition of additions)
    partFor(Boolean(addition.refusal)).push(<UnsentAddition key={addition.id} unsent={addition} />);

  // A score is usually refused because its match was settled meanwhile, and then has no card.
  const shownMatches = [...matches, ...calledOff, ...results.toAnswer.map(({ match }) => match)];
  for (const report of unsent) {
    if (report.refusal && !shownMatches.some(({ id }) => id === report.input.id))
      parts.incoming.push(<RefusedReport key={report.id} unsent={report} />);
  }

  if (courtScores.some(({ refusal }) => refusal))
    parts.incoming.push(<RefusedScores key="evenings" />);

  // The screen may only say "Nothing planned" once the open results have loaded too.
  const known = results.data ?? partNames.some((name) => parts[name].length > 0);
  const whole = {
    data: known ? query.data : undefined,
    error: query.error ?? results.error,
    refresh: () => Promise.all([query.refresh(), results.refresh(), groups.refresh()]),
  };
  return { query: whole, parts };
}
