import type { Report, Result } from '@clubmatch/contract/results';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { toast } from '@/ui/toast';
import { DisputeSheet } from './dispute-sheet';
import { useConfirm, useUnsentReport, useWithdraw } from './queries';
import { UnlessQueued } from './unsent';
import { Versions } from './versions';
import { versionsFor, withTeams } from './viewpoint';
import { useResultWords } from './words';

type Props = { result: Result; withVersions: boolean };

/** What a player can do about a result now. Each button stands under the version that it is about. */
export function ResultActions({ result, withVersions }: Props) {
  const { t } = useTranslation();
  const { match, status, report } = result;
  const unsent = useUnsentReport(match.id);
  const [disputing, setDisputing] = useState<string>();

  function buttonsFor(version: Report) {
    if (unsent && !unsent.refusal) return null;
    if (version.actions.includes('correct')) return <OwnVersion result={result} report={version} />;
    if (!version.actions.includes('confirm')) return null;
    // A new key for a corrected score, so that a press that began on the old one confirms nothing.
    return (
      <TheirVersion
        key={version.id}
        result={result}
        report={version}
        onDispute={() => setDisputing(version.id)}
      />
    );
  }

  return (
    <>
      {withVersions ? (
        <Versions result={result} under={buttonsFor} />
      ) : (
        report && buttonsFor(report)
      )}
      <UnlessQueued match={match}>
        {status === 'disputed' && versionsFor(result, 'correct').length === 0 && (
          <Button
            variant="secondary"
            label={t('results.ownScore')}
            onPress={() => router.push(`/match/${match.id}/report`)}
          />
        )}
      </UnlessQueued>
      <DisputeSheet result={result} reportId={disputing} onClose={() => setDisputing(undefined)} />
    </>
  );
}

type VersionProps = { result: Result; report: Report };

function OwnVersion({ result: { match }, report }: VersionProps) {
  const { t } = useTranslation();
  const words = useResultWords();
  const withdrawing = useWithdraw();
  const way = report.actions.includes('agreeNotPlayed') ? 'notPlayed' : 'withdraw';

  async function withdraw() {
    const sure = await confirm({
      title: t(`results.${way}.question`),
      message: t(`results.${way}.effect`),
      confirmLabel: t('results.withdraw.confirm', {
        score: words.line(withTeams(match, report.teams), report.score),
      }),
      danger: true,
    });
    if (sure)
      await withdrawing.attempt({ id: match.id, reportId: report.id }, () =>
        toast(t('results.withdraw.done')),
      );
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('results.correct')}
        onPress={() => router.push(`/match/${match.id}/report`)}
      />
      <Button
        variant="plain"
        label={t(`results.${way}.label`)}
        busy={withdrawing.busy}
        disabled={withdrawing.blocked}
        onPress={withdraw}
      />
    </>
  );
}

function TheirVersion({ result, report, onDispute }: VersionProps & { onDispute: () => void }) {
  const { t } = useTranslation();
  const words = useResultWords();
  const confirming = useConfirm();
  const match = withTeams(result.match, report.teams);
  const label = words.confirm(match, report.score);
  const awaitsAnswer = result.status === 'awaiting_confirmation' && report.id === result.report?.id;

  const agree = () =>
    confirming.attempt({ id: match.id, reportId: report.id }, (reply) =>
      toast(words.afterSending(reply)),
    );

  async function acceptTheirs() {
    const message = t('results.acceptHint', { score: words.outcome(match, report.score) });
    if (await confirm({ title: t('results.accept'), message, confirmLabel: label })) await agree();
  }

  return (
    <>
      <OfflineNote action={confirming} />
      <ButtonRow>
        {report.actions.includes('dispute') && (
          <Button
            grow
            variant="secondary"
            label={t(awaitsAnswer ? 'results.dispute' : 'results.giveReason')}
            disabled={confirming.blocked}
            onPress={onDispute}
          />
        )}
        <Button
          grow
          variant={awaitsAnswer ? 'primary' : 'secondary'}
          label={label}
          busy={confirming.busy}
          disabled={confirming.blocked}
          onPress={awaitsAnswer ? agree : acceptTheirs}
        />
      </ButtonRow>
    </>
  );
}
