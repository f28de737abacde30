import type { EveningPage } from '@clubmatch/contract/evenings';
import type { Round } from '@clubmatch/contract/rounds';
import { playersIn } from '@clubmatch/domain/teams';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Printer from 'lucide-react-native/icons/printer';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useClientId } from '@/client/client-id';
import { serverUrl } from '@/client/server-address';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { toggled } from '@/ui/toggles';
import { useDraw, useRestartClock, useSwap } from './queries';
import { isThere } from './stages';
import { useNames } from './words';

type Props = { evening: EveningPage; round: Round };

/** What an organiser can do with the round that is on. */
export function RoundTools({ evening, round }: Props) {
  const { t } = useTranslation();
  const [draw, restart] = [useDraw(), useRestartClock()];
  const [swapping, setSwapping] = useState(false);
  const { id, actions, screenPath } = evening;
  if (!screenPath) return null;

  async function drawAgain() {
    const words = { title: t('evenings.redrawTitle', round), message: t('evenings.redrawHint') };
    if (await confirm({ ...words, confirmLabel: t('evenings.redraw') }))
      await draw.attempt({ id, number: round.number, replaces: round.id });
  }

  return (
    <>
      <RowGroup>
        {actions.includes('swap') && (
          <ListRow
            icon={ArrowLeftRight}
            title={t('evenings.swap')}
            disabled={draw.blocked}
            onPress={() => setSwapping(true)}
          />
        )}
        {actions.includes('redraw') && (
          <ListRow
            icon={Shuffle}
            title={t('evenings.redraw')}
            disabled={draw.blocked || draw.busy}
            onPress={drawAgain}
          />
        )}
        {actions.includes('restartClock') && (
          <ListRow
            icon={TimerReset}
            title={t('evenings.restartClock')}
            trailing={null}
            disabled={restart.blocked}
            onPress={() => restart.attempt({ id, roundId: round.id })}
          />
        )}
        <ListRow
          icon={Printer}
          title={t('evenings.print')}
          onPress={() => Linking.openURL(serverUrl(`${screenPath}#print`))}
        />
      </RowGroup>
      {swapping && <SwapSheet evening={evening} round={round} onClose={() => setSwapping(false)} />}
    </>
  );
}

function SwapSheet({ evening, round, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const names = useNames(evening);
  const swap = useSwap();
  const entry = useClientId();
  const [chosen, setChosen] = useState<string[]>([]);
  const [oneId, otherId] = chosen;
  const playing = round.pairings.flatMap(playersIn);
  const atTheSide = evening.players.flatMap(({ person: { id }, state }) =>
    isThere(state) && !playing.includes(id) ? id : [],
  );
  const groups = [
    ...round.pairings
      .filter(({ score }) => !score)
      .map((pairing) => ({ label: names.court(pairing), ids: playersIn(pairing) })),
    { label: t('evenings.atTheSide'), ids: atTheSide },
  ];

  function toggle(id: string) {
    entry.renew();
    setChosen(toggled(chosen, id).slice(-2));
  }
  const which = { id: evening.id, roundId: round.id, entryId: entry.id };
  return (
    <Sheet
      title={t('evenings.swap')}
      onClose={onClose}
      footer={
        <>
          <OfflineNote action={swap} />
          <Button
            label={
              otherId ? t('evenings.swapThese', { names: names.team(chosen) }) : t('evenings.swap')
            }
            busy={swap.busy}
            disabled={swap.blocked || !chosen.some((id) => playing.includes(id)) || !otherId}
            onPress={() => oneId && otherId && swap.attempt({ ...which, oneId, otherId }, onClose)}
          />
        </>
      }
    >
      <Text color="muted">{t('evenings.swapHint')}</Text>
      {groups
        .filter(({ ids }) => ids.length > 0)
        .map(({ label, ids }) => (
          <Field key={label} label={label}>
            <Row role="group" aria-label={label} wrap gap="xs">
              {ids.map((id) => (
                <Chip
                  key={id}
                  label={names.short(id)}
                  selected={chosen.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
            </Row>
          </Field>
        ))}
    </Sheet>
  );
}
