import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '@clubmatch/contract/matches';
import type { PlayedMatch } from '@clubmatch/contract/results';
import { outbox, type QueuedWrite } from '@/client/outbox';
import { describeRefusal } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useMay } from '../plans/use-may';
import { useUnsentReport } from './queries';
import { asPlayed, isForOtherTeams, withTeams } from './viewpoint';
import { useResultWords } from './words';

/** For a match without a score. One that was called off may have been played all the same. */
export function ReportAction({ match }: { match: Match }) {
  const { t } = useTranslation();
  const may = useMay(match);
  const calledOff = match.status === 'not_played' || match.status === 'cancelled';
  if (!calledOff && match.status !== 'scheduled') return null;
  return (
    <UnlessQueued match={asPlayed(match)}>
      {may('report') && (
        <Button
          variant={calledOff ? 'plain' : 'primary'}
          label={t(calledOff ? 'results.playedAfterAll' : 'results.report')}
          onPress={() => router.push(`/match/${match.id}/report`)}
        />
      )}
    </UnlessQueued>
  );
}

/** A score that waits in the outbox takes the place of the buttons; a refused one stands above them. */
export function UnlessQueued({ match, children }: { match: PlayedMatch; children: ReactNode }) {
  const { t } = useTranslation();
  const words = useResultWords();
  const unsent = useUnsentReport(match.id);
  if (!unsent) return children;

  const score = words.outcome(withTeams(match, unsent.input.teams), unsent.input.score);
  if (!unsent.refusal) return <Banner message={`${score} · ${t('offline.queued')}`} />;
  return (
    <>
      <RefusedReport unsent={unsent} score={isForOtherTeams(unsent) ? undefined : score} />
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
