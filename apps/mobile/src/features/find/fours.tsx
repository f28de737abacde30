import type { Person } from '@clubmatch/contract/fields';
import type { Four } from '@clubmatch/contract/find';
import { rangeAround } from '@clubmatch/domain/games';
import type { Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { OfflineNote } from '@/ui/offline-banner';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CourtBadge, UnknownCourts } from '../courts/court-badge';
import { OpenGames } from '../games/open-games';
import { useCreateGame } from '../games/queries';
import { Teams } from '../matches/teams';
import { askPermissionOnce } from '../notifications/permission';
import { useNewPlan } from '../plans/new-plan';
import { NobodyFound } from './nobody-found';
import { PartnerChoice } from '../duos/partner-choice';
import { useFours } from './queries';
import type { Search } from './search';

/** Up to this difference between the teams' mean levels, nobody would notice. */
const EVEN = 0.25;

export function Fours({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { sport, period, tools } = search;
  const [partners, setPartners] = useState<Partial<Record<Sport, Person>>>({});
  const partnerId = partners[sport]?.id;
  const query = useFours(sport, period, partnerId);

  const openGames = <OpenGames sport={sport} format="doubles" />;

  return (
    <List
      query={query}
      items={query.data?.items}
      keyOf={({ start, teams }) => [start, ...teams.flat().map(({ id }) => id)].join()}
      header={
        <>
          {tools}
          {query.data?.items.length === 0 && openGames}
          <Section
            title={t('find.fours')}
            aside={
              <PartnerChoice
                sport={sport}
                value={partners[sport]}
                onChange={(partner) => setPartners({ ...partners, [sport]: partner })}
              />
            }
          />
          <UnknownCourts times={query.data?.items ?? []} />
        </>
      }
      renderItem={(four, index) => (
        <Column>
          {index === 1 && <Section title={t('find.moreFours')} />}
          <FourCard four={four} sport={sport} />
          {index === 0 && openGames}
        </Column>
      )}
      empty={
        <NobodyFound
          search={search}
          title={t('find.noFours')}
          message={t('find.noFoursHint')}
          suggestion={query.data?.suggestion}
        />
      }
    />
  );
}

function FourCard({ four, sport }: { four: Four; sport: Sport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const create = useCreateGame();
  const plan = useNewPlan('game');
  const { start, minutes, teams, lowestLevel, highestLevel } = four;
  const [low, high] = [format.number(lowestLevel, 1), format.number(highestLevel, 1)];

  function invite() {
    void askPermissionOnce();
    const inviteeIds = teams
      .flat()
      .slice(1)
      .map((player) => player.id);
    const range = rangeAround(lowestLevel, highestLevel);
    const game = { sport, start, minutes, ...range, inviteeIds, partnerId: teams[0][1]?.id };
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
      <Row wrap>
        {four.teamDifference <= EVEN && <Badge tone="accent" label={t('find.evenTeams')} />}
        <Text variant="caption">
          {low === high ? t('find.allLevel', { low }) : t('find.levels', { low, high })}
        </Text>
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
