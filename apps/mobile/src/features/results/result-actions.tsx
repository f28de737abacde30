import type { Report, Result } from '@clubmatch/contract/results';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { match as when } from 'ts-pattern';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { toast } from '@/ui/toast';
import { DisputeSheet } from './dispute-sheet';
import { useConfirm } from './queries';
import { UnlessQueued } from './report-action';
import { stageOf, versionsOf } from './viewpoint';
import { useResultWords } from './words';

/** What a player can do about a result now. */
export function ResultActions({ result }: { result: Result }) {
  const { t } = useTranslation();
  const me = useMe();
  const { match } = result;
  const { ours, theirs } = versionsOf(result, me.id);
  const report = (label: string, variant: 'primary' | 'secondary') => (
    <Button
      label={label}
      variant={variant}
      onPress={() => router.push(`/match/${match.id}/report`)}
    />
  );

  const actions = when(stageOf(result, me.id))
    .with('toReport', () => report(t('results.report'), 'primary'))
    .with('toAnswer', () => theirs && <Answers result={result} report={theirs} />)
    .with('waiting', () => report(t('results.correct'), 'secondary'))
    .with('disputed', () => (
      <>
        {report(t(ours ? 'results.correct' : 'results.ownScore'), 'secondary')}
        {theirs && <Answers result={result} report={theirs} />}
      </>
    ))
    .with('confirmed', 'void', () => null)
    .exhaustive();
  return <UnlessQueued match={match}>{actions}</UnlessQueued>;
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
    const message = t('results.acceptHint', { score: words.outcome(match, report.score) });
    const title = t('results.accept');
    if (await confirm({ title, message, confirmLabel: t('results.confirm') })) await agree();
  }

  const state = { busy: confirming.busy, disabled: confirming.blocked };
  if (result.status === 'disputed') {
    return <Button variant="plain" label={t('results.accept')} {...state} onPress={giveIn} />;
  }
  return (
    <>
      <OfflineNote action={confirming} />
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t('results.dispute')}
          disabled={confirming.blocked}
          onPress={() => setDisputing(true)}
        />
        <Button grow label={t('results.confirm')} {...state} onPress={agree} />
      </ButtonRow>
      <DisputeSheet
        matchId={match.id}
        reportId={report.id}
        open={disputing}
        onClose={() => setDisputing(false)}
      />
    </>
  );
}
