import type { Report, Result } from '@clubmatch/contract/results';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { toast } from '@/ui/toast';
import { DisputeSheet } from './dispute-sheet';
import { useConfirm } from './queries';
import { UnlessQueued } from './report-action';
import { versionsFor, withTeams } from './viewpoint';
import { useResultWords } from './words';

/** What a player can do about a result now. */
export function ResultActions({ result }: { result: Result }) {
  const { t } = useTranslation();
  const { match, status } = result;
  const mayCorrect = versionsFor(result, 'correct').length > 0;
  return (
    <UnlessQueued match={match}>
      {(mayCorrect || status === 'disputed') && (
        <Button
          variant="secondary"
          label={t(mayCorrect ? 'results.correct' : 'results.ownScore')}
          onPress={() => router.push(`/match/${match.id}/report`)}
        />
      )}
      {versionsFor(result, 'confirm').map((report) => (
        <Answers key={report.id} result={result} report={report} />
      ))}
    </UnlessQueued>
  );
}

function Answers({ result, report }: { result: Result; report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useResultWords();
  const confirming = useConfirm();
  const [disputing, setDisputing] = useState(false);
  const { match } = result;

  const agree = () =>
    confirming.attempt({ id: match.id, reportId: report.id }, ({ changes: [own] }) => {
      const confirmed = t('results.state.confirmed');
      if (!own) return toast(confirmed);
      const became = t(`results.ratingIn.${own.ranking}`, { rating: format.number(own.rating) });
      return toast(`${confirmed}. ${became} (${format.signed(own.change)}).`);
    });

  async function giveIn() {
    const score = words.outcome(withTeams(match, report.teams), report.score);
    const message = t('results.acceptHint', { score });
    const title = t('results.accept');
    if (await confirm({ title, message, confirmLabel: t('results.confirm') })) await agree();
  }

  const state = { busy: confirming.busy, disabled: confirming.blocked };
  const dispute = { disabled: confirming.blocked, onPress: () => setDisputing(true) };
  const awaitsAnswer = result.status === 'awaiting_confirmation' && report.id === result.report?.id;
  return (
    <>
      <OfflineNote action={confirming} />
      {awaitsAnswer ? (
        <ButtonRow>
          <Button grow variant="secondary" label={t('results.dispute')} {...dispute} />
          <Button grow label={t('results.confirm')} {...state} onPress={agree} />
        </ButtonRow>
      ) : (
        <>
          {report.actions.includes('dispute') && (
            <Button variant="plain" label={t('results.giveReason')} {...dispute} />
          )}
          <Button variant="plain" label={t('results.accept')} {...state} onPress={giveIn} />
        </>
      )}
      <DisputeSheet
        matchId={match.id}
        reportId={report.id}
        open={disputing}
        onClose={() => setDisputing(false)}
      />
    </>
  );
}
