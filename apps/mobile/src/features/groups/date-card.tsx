import type { GroupDate } from '@clubmatch/contract/groups';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { answerLooks, countIn, useSayAnswer } from './answers';
import { useSettleShort } from './queries';

type Props = { date: GroupDate; groupName?: string; linked?: boolean };

/** One date of a group: how it stands, and the member's own answer. */
export function DateCard({ date, groupName, linked }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, mine, actions, places, deadline } = date;
  const answer = useSayAnswer();
  const canAnswer = actions.includes('in') || actions.includes('out');
  return (
    <Card>
      <ListRow
        prominent
        title={format.span(date)}
        subtitle={groupName}
        onPress={linked ? () => router.push(`/date/${id}`) : undefined}
      />
      <Row wrap>
        {status === 'off' && <Badge label={t('groups.off')} />}
        {status !== 'off' && mine && (
          <Badge tone={answerLooks[mine].tone} label={t(`groups.mine.${mine}`)} />
        )}
        {status === 'open' && (
          <Text variant="caption">{t('groups.countIn', { in: countIn(date), places })}</Text>
        )}
      </Row>
      {status === 'open' && (
        <Text variant="caption">{t('groups.placesAt', { when: format.moment(deadline) })}</Text>
      )}
      {status === 'placed' &&
        date.courts.map((court) => <Court key={court.gameId} court={court} date={date} />)}
      {actions.includes('cancelCourt') && <ShortCourt date={date} />}
      {canAnswer && (
        <ButtonRow>
          {(['out', 'in'] as const).map(
            (choice) =>
              actions.includes(choice) && (
                <Button
                  key={choice}
                  grow
                  variant={choice === 'in' ? 'primary' : 'secondary'}
                  label={t(`groups.say.${choice}`)}
                  disabled={answer.blocked || answer.busy}
                  onPress={() => answer.say(date, choice)}
                />
              ),
          )}
        </ButtonRow>
      )}
      {canAnswer && <OfflineNote action={answer} />}
    </Card>
  );
}

function Court({ court, date }: { court: GroupDate['courts'][number]; date: GroupDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { teams, freeSeats, matchId, gameId, off, start, name } = court;
  const nameOf = format.namesAmong(date.answers);
  const players = [...teams.a, ...teams.b];
  const team = (side: 'a' | 'b') =>
    format.list([
      ...teams[side].map(nameOf),
      ...Array<string>((players.length + freeSeats) / 2 - teams[side].length).fill(
        t('groups.freeSeat'),
      ),
    ]);
  const notes = [off ? t('groups.off') : name, start !== date.start && format.moment(start)];
  const isOwn = !off && players.some(({ id }) => id === me.id);
  return (
    <ListRow
      title={t('groups.against', { a: team('a'), b: team('b') })}
      subtitle={notes.filter(Boolean).join(' · ')}
      onPress={
        isOwn ? () => router.push(matchId ? `/match/${matchId}` : `/game/${gameId}`) : undefined
      }
    />
  );
}

function ShortCourt({ date: { id, actions, courts } }: { date: GroupDate }) {
  const { t } = useTranslation();
  const me = useMe();
  const settle = useSettleShort();
  const court = courts.find(
    ({ teams, off }) => !off && [...teams.a, ...teams.b].some((player) => player.id === me.id),
  );
  const count = court ? court.teams.a.length + court.teams.b.length : 0;

  async function cancel() {
    const words = { title: t('groups.short.cancelTitle'), confirmLabel: t('groups.short.cancel') };
    if (await confirm({ ...words, cancelLabel: t('groups.keep'), danger: true }))
      await settle.attempt({ id, play: false });
  }
  return (
    <Column gap="sm">
      <Banner
        tone={court?.playsShort ? 'good' : 'caution'}
        message={t(court?.playsShort ? 'groups.short.goesAhead' : 'groups.short.undecided', {
          players: count,
        })}
      />
      <ButtonRow>
        <Button
          grow
          variant="danger"
          label={t('groups.short.cancel')}
          disabled={settle.blocked}
          onPress={cancel}
        />
        {actions.includes('playShort') && (
          <Button
            grow
            label={t('groups.short.play', { players: count })}
            busy={settle.busy}
            disabled={settle.blocked}
            onPress={() => settle.attempt({ id, play: true })}
          />
        )}
      </ButtonRow>
    </Column>
  );
}
