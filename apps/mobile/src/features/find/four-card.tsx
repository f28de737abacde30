import type { Four, FourWish } from '@clubmatch/contract/find';
import { rangeAround } from '@clubmatch/domain/games';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CourtBadge } from '../courts/court-badge';
import { useCreateGame } from '../games/queries';
import { Teams } from '../matches/teams';
import { askPermissionOnce } from '../notifications/permission';
import { useNewPlan } from '../plans/new-plan';
import { SwapPlayer } from './swap-player';

/** Up to this difference between the teams' mean levels, nobody would notice. */
const EVEN = 0.25;

export function FourCard({ proposed, wish }: { proposed: Four; wish: FourWish }) {
  const { t } = useTranslation();
  const format = useFormat();
  const create = useCreateGame();
  const plan = useNewPlan('game');
  const [swapped, setSwapped] = useState<Four>();
  const four = swapped ?? proposed;
  const { sport, category } = wish;
  const { start, minutes, teams, lowestLevel, highestLevel } = four;

  function invite() {
    void askPermissionOnce();
    const inviteeIds = teams
      .flat()
      .slice(1)
      .map((player) => player.id);
    const range = rangeAround(lowestLevel, highestLevel);
    const game = {
      sport,
      start,
      minutes,
      ...range,
      category,
      inviteeIds,
      partnerId: teams[0][1]?.id,
    };
    return plan.attempt(
      (id) => create.run({ ...game, id, format: 'doubles', note: '' }),
      () => {
        toast(t('games.invitesSent'));
        router.push(`/game/${plan.id}`);
        plan.renew();
      },
    );
  }

  return (
    <Card gap="md">
      <Row wrap justify="space-between">
        <Text variant="heading">{format.moment(start)}</Text>
        <CourtBadge inList free={four.freeCourts} />
      </Row>
      <Teams teams={teams} />
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Row>
          {four.teamDifference <= EVEN && <Badge tone="accent" label={t('find.evenTeams')} />}
        </Row>
        <SwapPlayer four={four} wish={wish} onSwapped={setSwapped} />
      </Row>
      <OfflineNote action={create} />
      <Button
        label={t('find.inviteThree')}
        busy={create.busy}
        disabled={create.blocked}
        onPress={invite}
      />
    </Card>
  );
}
