/** Scores that wait in the outbox, or that the server refused when their turn came. */
import type { PlayedMatch } from '@clubmatch/contract/results';
import { scoreLine } from '@clubmatch/domain/scores';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type QueuedWrite, outbox } from '@/client/outbox';
import { describeRefusal } from '@/i18n/failures';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { usePlayersOf, useUnsentReport } from './queries';
import { isForOtherTeams, withTeams } from './viewpoint';
import { useResultWords } from './words';

/** A score that waits in the outbox takes the place of the buttons; a refused one stands above them. */
export function UnlessQueued({ match, children }: { match: PlayedMatch; children: ReactNode }) {
  const words = useResultWords();
  const unsent = useUnsentReport(match.id);
  if (!unsent) return children;

  const score = words.outcome(withTeams(match, unsent.input.teams), unsent.input.score);
  if (!unsent.refusal)
    return <Changeable unsent={unsent} score={score} form={`/match/${match.id}/report`} />;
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

export function UnsentAddition({ unsent }: { unsent: QueuedWrite<'results.add'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, time, score } = unsent.input;
  const name = format.list(usePlayersOf(unsent.input).b.map(format.name));
  return (
    <Card>
      <Text variant="caption">
        {format.relativeDay(date)} {time}
      </Text>
      <Text variant="heading">{t('results.against', { name })}</Text>
      <Changeable
        unsent={unsent}
        score={scoreLine(score, 'a') || t(`results.ending.${score.ending}`)}
        form={`/result/new?unsent=${unsent.id}`}
      />
    </Card>
  );
}

type ChangeableProps = {
  unsent: QueuedWrite<'results.report' | 'results.add'>;
  score: string;
  form: Href;
};

function Changeable({ unsent: { id, refusal }, score, form }: ChangeableProps) {
  const { t } = useTranslation();
  return (
    <>
      {refusal ? (
        <Banner
          tone="danger"
          message={t('results.notSent', { score, why: describeRefusal(refusal) })}
        />
      ) : (
        <Banner message={`${score} · ${t('offline.queued')}`} />
      )}
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t('results.dontSend')}
          onPress={() => outbox.discard(id)}
        />
        <Button
          grow
          variant="secondary"
          label={t('results.change')}
          onPress={() => router.push(form)}
        />
      </ButtonRow>
    </>
  );
}
