import type { Person } from '@clubmatch/contract/fields';
import type { Game } from '@clubmatch/contract/games';
import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Link from 'lucide-react-native/icons/link';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { pageOpener } from '@/ui/faces';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { PlanScreen } from '../plans/plan-screen';
import { ChatRow } from '../chat/chat-button';
import { copy } from '../clubs/copy';
import { MatchButton } from '../matches/match-button';
import { GameCard, isOn } from './game-card';
import { useCancelGame, useGame, useLeave } from './queries';

export function GameScreen() {
  const { t } = useTranslation();
  const query = useGame(useLocalSearchParams<{ id: string }>().id);
  const { status, matchId } = query.data ?? {};
  return (
    <PlanScreen
      title={t('games.title')}
      query={query}
      status={status && { label: t(`games.status.${status}`), good: status === 'full' }}
      footer={matchId && <MatchButton matchId={matchId} />}
    >
      {(game) => (
        <>
          <GameCard game={game} />
          <Players game={game} />
          {game.threadId && <ChatRow threadId={game.threadId} />}
          {isOn(game) && <Actions game={game} />}
        </>
      )}
    </PlanScreen>
  );
}

function Players({ game }: { game: Game }) {
  const { t } = useTranslation();
  const format = useFormat();
  const row = (person: Person, seat: 'in' | 'invited') => (
    <ListRow
      key={person.id}
      leading={<Avatar person={person} size={36} />}
      title={format.name(person)}
      trailing={<Badge tone={seat === 'in' ? 'good' : 'neutral'} label={t(`games.seat.${seat}`)} />}
      onPress={pageOpener(person)}
    />
  );
  if (game.players.length === 0) return null;
  return (
    <Section
      title={t('games.players')}
      aside={game.waiting > 0 ? t('games.waiting', { count: game.waiting }) : undefined}
    >
      <RowGroup>
        {game.players.map((person) => row(person, 'in'))}
        {isOn(game) && game.invited.map((person) => row(person, 'invited'))}
      </RowGroup>
      {game.status === 'open' && <Text variant="caption">{t('games.howItFills')}</Text>}
    </Section>
  );
}

function Actions({ game: { id, link, actions } }: { game: Game }) {
  const { t } = useTranslation();
  const [leave, cancel] = [useLeave(), useCancelGame()];

  // A desktop browser has no share sheet.
  const share = () =>
    Share.share({ message: link }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(link),
    );
  async function ask(how: 'leave' | 'cancel') {
    const words = {
      title: t(`games.${how}Title`),
      confirmLabel: t(`games.${how}`),
      cancelLabel: t('matches.keep'),
    };
    if (await confirm({ ...words, danger: true })) await { leave, cancel }[how].attempt({ id });
  }

  return (
    <RowGroup>
      <ListRow
        icon={Link}
        title={t('games.share')}
        subtitle={t('games.shareHint')}
        onPress={share}
      />
      {actions.includes('leave') && (
        <ListRow
          icon={UserMinus}
          title={t('games.leave')}
          disabled={leave.blocked}
          onPress={() => ask('leave')}
        />
      )}
      {actions.includes('cancel') && (
        <ListRow
          danger
          icon={CalendarX}
          title={t('games.cancel')}
          disabled={cancel.blocked}
          onPress={() => ask('cancel')}
        />
      )}
    </RowGroup>
  );
}
