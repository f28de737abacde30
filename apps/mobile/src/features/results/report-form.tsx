import type { Result } from '@clubmatch/contract/results';
import { type Score, sameScore } from '@clubmatch/domain/scores';
import { samePairs, sideIn, teamsOf } from '@clubmatch/domain/teams';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { outbox } from '@/client/outbox';
import { useMe } from '@/client/session';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { MatchHeading } from './match-heading';
import { PartnerField } from './partner-field';
import { useReportScore, useUnsentReport } from './queries';
import { ScoreForm } from './score-form';
import { isForOtherTeams, sideOf, versionsFor, withTeams } from './viewpoint';
import { useResultWords } from './words';

function consequenceOf(result: Result) {
  if (result.dispute || versionsFor(result, 'confirm').length > 0) return 'contested';
  if (!result.rated) return 'forFun';
  return result.added ? 'added' : 'arranged';
}

export function ReportForm({ result }: { result: Result }) {
  const { t } = useTranslation();
  const me = useMe();
  const words = useResultWords();
  const reporting = useReportScore();
  const unsent = useUnsentReport(result.match.id);
  const [ours] = versionsFor(result, 'correct');
  const [theirs] = versionsFor(result, 'confirm');
  const earlier = unsent && !isForOtherTeams(unsent) ? unsent.input : ours;

  // The teams on screen are the ones that are sent, whatever happens to the match meanwhile.
  const [teams, setTeams] = useState(
    earlier?.teams ?? theirs?.teams ?? teamsOf(result.match.players),
  );
  const match = withTeams(result.match, teams);
  const ownSide = sideOf(match, me.id);

  const agreesWithThem = (score: Score) =>
    theirs &&
    samePairs(theirs.teams, teams) &&
    sideIn(theirs.teams, me.id) === ownSide &&
    sameScore(theirs.score, score);

  async function send(score: Score) {
    const reportId = newId();
    const delivery = await reporting.run(reportId, { id: match.id, reportId, score, teams });
    if (unsent) await outbox.discard(unsent.id);
    toast(words.afterSending(delivery));
    router.dismissTo('/agenda');
  }

  return (
    <ScoreForm
      title={t(earlier ? 'results.correct' : theirs ? 'results.ownScore' : 'results.report')}
      sport={match.sport}
      match={match}
      ownSide={ownSide}
      earlier={earlier?.score}
      consequence={t(`results.consequence.${consequenceOf(result)}`)}
      action={reporting}
      labelFor={(score) => (agreesWithThem(score) ? words.confirm(match, score) : undefined)}
      onSend={send}
    >
      <MatchHeading match={match} />
      {theirs && <Text color="muted">{words.claim(result.match, theirs)}</Text>}
      {result.looseTeams && <PartnerField match={match} teams={teams} onChange={setTeams} />}
    </ScoreForm>
  );
}
