import type { EveningPage } from '@clubmatch/contract/evenings';
import type { Pairing } from '@clubmatch/contract/rounds';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { PlanScreen } from '../plans/plan-screen';
import { About } from './about';
import { EveningCard } from './evening-card';
import { OwnCourt } from './own-court';
import { PlayerChoices } from './player-choices';
import { Players } from './players';
import { useDraw, useEvening } from './queries';
import { Rounds } from './rounds';
import { ScoreSheet } from './score-sheet';
import { isOn, isThere } from './stages';
import { Standings } from './standings';
import { RefusedScores } from './unsent-scores';

export function EveningScreen() {
  const { t } = useTranslation();
  const query = useEvening(useLocalSearchParams<{ id: string }>().id);
  const { data: evening } = query;
  const status = evening?.status;
  const isOver = status === 'closed' || status === 'cancelled';
  return (
    <PlanScreen
      title={evening?.name ?? t('evenings.title')}
      query={query}
      status={isOver ? { label: t(`evenings.status.${status}`), good: false } : undefined}
      footer={
        status === 'open' && evening?.actions.includes('organise') && <Draw evening={evening} />
      }
    >
      {(loaded) => <Evening evening={loaded} />}
    </PlanScreen>
  );
}

function Evening({ evening }: { evening: EveningPage }) {
  const { t } = useTranslation();
  const me = useMe();
  const [scoringId, setScoringId] = useState<string>();
  const { id, rounds, status, style, mine } = evening;
  const latest = rounds.at(-1);
  const scoring = rounds.flatMap(({ pairings }) => pairings).find((each) => each.id === scoringId);
  const own = evening.players.find(({ person }) => person.id === me.id);

  const isPlaying = status === 'open' && latest && isThere(mine);
  const onScore = (pairing: Pairing) => setScoringId(pairing.id);

  const parts = ['rounds', ...(style === 'toss' ? [] : ['standings' as const]), 'players'] as const;
  // A choice lasts until the next round is drawn or the evening closes.
  const stage = `${status} ${rounds.length}`;
  const [chosen, choose] = useState<{ stage: string; part: (typeof parts)[number] }>();
  const usual = status === 'closed' && evening.standings.length > 0 ? 'standings' : 'rounds';
  const part = !latest ? 'players' : chosen?.stage === stage ? chosen.part : usual;

  return (
    <>
      <RefusedScores eveningId={id} />
      {status === 'open' && latest && (
        <OwnCourt evening={evening} round={latest} onScore={onScore} />
      )}
      {!isPlaying && <EveningCard evening={evening} />}
      {latest && (
        <Segmented
          label={t('evenings.title')}
          options={parts.map((value) => ({ value, label: t(`evenings.parts.${value}`) }))}
          value={part}
          onChange={(next) => choose({ stage, part: next })}
        />
      )}
      {part === 'rounds' && latest && (
        <Rounds key={latest.number} evening={evening} latest={latest} onScore={onScore} />
      )}
      {part === 'standings' && <Standings evening={evening} />}
      {part === 'players' && <Players evening={evening} />}
      {isOn(evening) && own && <PlayerChoices evening={evening} player={own} whose="own" />}
      <About evening={evening} />
      {scoring?.mayScore && (
        <ScoreSheet evening={evening} pairing={scoring} onClose={() => setScoringId(undefined)} />
      )}
    </>
  );
}

function Draw({ evening: { id, rounds, style, actions } }: { evening: EveningPage }) {
  const { t } = useTranslation();
  const draw = useDraw();
  const number = rounds.length + 1;
  const label = t('evenings.draw', { number });
  const count = rounds.at(-1)?.pairings.filter(({ score }) => !score).length ?? 0;

  async function drawNext() {
    const words = {
      title: t('evenings.drawAnywayTitle', { number }),
      message: t('evenings.unscored', { count }),
    };
    if (style === 'toss' || count === 0 || (await confirm({ ...words, confirmLabel: label })))
      await draw.attempt({ id, number });
  }

  if (!actions.includes('draw')) return <Text color="muted">{t('evenings.cannotDraw')}</Text>;
  return (
    <>
      <OfflineNote action={draw} />
      <Button label={label} busy={draw.busy} disabled={draw.blocked} onPress={drawNext} />
    </>
  );
}
