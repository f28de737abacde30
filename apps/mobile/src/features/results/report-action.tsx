import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '@clubmatch/contract/matches';
import type { PlayedMatch } from '@clubmatch/contract/results';
import { outbox, type QueuedWrite } from '@/client/outbox';
import { describeRefusal } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useUnsentReport } from './queries';
import { asPlayed } from './viewpoint';
import { useResultWords } from './words';

/** For a match in the Agenda that has started and has no score yet. */
export function ReportAction({ match }: { match: Match }) {
  const { t } = useTranslation();
  return (
    <UnlessQueued match={asPlayed(match)}>
      <Button
        label={t('results.report')}
        onPress={() => router.push(`/match/${match.id}/report`)}
      />
    </UnlessQueued>
  );
}

/** A score that waits in the outbox takes the place of the buttons; a refused one stands above them. */
export function UnlessQueued({ match, children }: { match: PlayedMatch; children: ReactNode }) {
  const { t } = useTranslation();
  const words = useResultWords();
  const unsent = useUnsentReport(match.id);
  if (!unsent) return children;

  const score = words.outcome(match, unsent.input.score);
  if (!unsent.refusal) return <Banner message={`${score} · ${t('offline.queued')}`} />;
  return (
    <>
      <RefusedReport unsent={unsent} score={score} />
      {children}
    </>
  );
}

type RefusedProps = { unsent: QueuedWrite<'results.report'>; score?: string };

export function RefusedReport({ unsent: { id, input, refusal }, score }: RefusedProps) {
  const { t } = useTranslation();
  if (!refusal) return null;
  const sets = input.score.sets.map((set) => set.join('-')).join(' ');
  return (
    <Banner
      tone="danger"
      message={t('results.notSent', { score: score ?? sets, why: describeRefusal(refusal) })}
      action={{ label: t('app.remove'), onPress: () => outbox.discard(id) }}
    />
  );
}
