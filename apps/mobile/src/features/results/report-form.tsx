import type { Result } from '@clubmatch/contract/results';
import {
  type Score,
  endings,
  needsNamedWinner,
  refuseScore,
  scoreFormatsOf,
} from '@clubmatch/domain/scores';
import { otherSide } from '@clubmatch/domain/sports';
import { teamsOf } from '@clubmatch/domain/teams';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { outbox } from '@/client/outbox';
import { useMe } from '@/client/session';
import { describeFailure } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { Keypad } from './keypad';
import { MatchHeading } from './match-heading';
import { PartnerField } from './partner-field';
import { useReportScore, useUnsentReport } from './queries';
import { ScoreCells } from './score-cells';
import { type Draft, draftOf, enter, erase, scoreOf } from './score-draft';
import { isForOtherTeams, sideOf, versionsFor, withTeams } from './viewpoint';
import { useResultWords } from './words';

export function ReportForm({ result }: { result: Result }) {
  const { t } = useTranslation();
  const me = useMe();
  const words = useResultWords();
  const reporting = useReportScore();
  const unsent = useUnsentReport(result.match.id);
  const formats = scoreFormatsOf[result.match.sport];
  const [ours] = versionsFor(result, 'correct');
  const queued = unsent && !isForOtherTeams(unsent) ? unsent.input : undefined;
  const earlier = queued ?? ours ?? versionsFor(result, 'confirm')[0];

  // The teams on screen are the ones that are sent, whatever happens to the match meanwhile.
  const [teams, setTeams] = useState(earlier?.teams ?? teamsOf(result.match.players));
  const match = withTeams(result.match, teams);
  const ownSide = sideOf(match, me.id);
  const blank: Score = { format: formats[0], ending: 'finished', sets: [], awardedTo: null };
  const [start] = useState(draftOf(earlier?.score ?? blank, ownSide));
  const [draft, setDraft] = useState(start);
  const [failure, setFailure] = useState<string>();
  useLeaveGuard(draft.cells !== start.cells);
  const edit = (change: Partial<Draft>) => {
    setFailure(undefined);
    setDraft({ ...draft, ...change });
  };

  const score = scoreOf(draft, ownSide);
  const refusal = score && refuseScore(match.sport, score);
  const levelGame = draft.format === 'points' && refusal?.reason === 'levelSet';
  const problem = t(
    !refusal
      ? 'results.incomplete'
      : levelGame
        ? 'results.levelGame'
        : `refusals.score_refused_${refusal.reason}`,
  );
  // One set all is on the way to most three-setters, so only a faulty set is pointed out at once.
  const shown = failure ?? (refusal?.set === undefined ? undefined : problem);

  async function send() {
    if (!score || refusal) return setFailure(problem);
    try {
      const reportId = newId();
      const delivery = await reporting.run(reportId, { id: match.id, reportId, score, teams });
      if (unsent?.refusal) await outbox.discard(unsent.id);
      toast(t(delivery !== 'queued' ? 'results.sent' : 'offline.queued'));
      router.dismissTo('/agenda');
    } catch (error) {
      setFailure(describeFailure(error));
    }
  }

  const hasSets = draft.ending !== 'walkover';
  return (
    <Screen
      title={t(ours ? 'results.correct' : 'results.report')}
      back="/agenda"
      footer={
        <>
          {needsNamedWinner(draft.ending) && (
            <Row wrap style={{ rowGap: 0 }}>
              <Text variant="label" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
                {t('results.whoWon')}
              </Text>
              <ChipChoice
                label={t('results.whoWon')}
                options={[ownSide, otherSide(ownSide)].map((value) => ({
                  value,
                  label: words.team(match, value),
                }))}
                value={draft.awardedTo}
                onChange={(awardedTo) => edit({ awardedTo })}
              />
            </Row>
          )}
          {shown && <Banner tone="danger" message={shown} />}
          {!shown && score && !refusal && (
            <Text
              variant="heading"
              center
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              aria-live="polite"
            >
              {words.outcome(match, score)}
            </Text>
          )}
          {hasSets && (
            <Keypad
              onCount={(count) => edit(enter(draft, count))}
              onErase={() => edit(erase(draft))}
            />
          )}
          <OfflineNote action={reporting} />
          <Button label={t('results.send')} busy={reporting.busy} onPress={send} />
        </>
      }
    >
      <MatchHeading match={match} />
      {result.looseTeams && <PartnerField match={match} teams={teams} onChange={setTeams} />}
      {hasSets && formats.length > 1 && (
        <Segmented
          label={t('results.formatLabel')}
          options={formats.map((value) => ({ value, label: t(`results.format.${value}`) }))}
          value={draft.format}
          onChange={(format) => edit({ format, active: format === 'longSet' ? 0 : draft.active })}
        />
      )}
      {hasSets && (
        <ScoreCells
          match={match}
          ownSide={ownSide}
          draft={draft}
          faultySet={refusal?.set}
          onPick={(active) => edit({ active })}
        />
      )}
      <Column gap="xs">
        <ChipChoice
          strip
          label={t('results.endingLabel')}
          options={endings.map((value) => ({ value, label: t(`results.ending.${value}`) }))}
          value={draft.ending}
          onChange={(ending) => edit({ ending })}
        />
        <Text variant="caption">{t(`results.endingHint.${draft.ending}`)}</Text>
      </Column>
    </Screen>
  );
}
