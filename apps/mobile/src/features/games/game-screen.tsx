import type { Game } from '@clubmatch/contract/games';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Link from 'lucide-react-native/icons/link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { PlanScreen } from '../plans/plan-screen';
import { ChatRow } from '../chat/chat-button';
import { share } from '../clubs/share';
import { InviteToGame } from '../invitations/sent-invites';
import { MatchButton } from '../matches/match-button';
import { GameCard, isOn } from './game-card';
import { GamePlayers, JoinRequests } from './game-players';
import { useCancelGame, useGame, useLeave, useOpenUp } from './queries';

export function GameScreen() {
  const { t } = useTranslation();
  const query = useGame(useLocalSearchParams<{ id: string }>().id);
  const now = useNow();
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
          <JoinRequests game={game} />
          <GamePlayers game={game} />
          {game.actions.includes('invite') && Date.parse(game.start) > now && (
            <InviteToGame gameId={game.id} />
          )}
          {game.threadId && <ChatRow threadId={game.threadId} />}
          {isOn(game) && <Actions game={game} />}
        </>
      )}
    </PlanScreen>
  );
}

function Actions({ game: { id, link, actions, openToClub } }: { game: Game }) {
  const { t } = useTranslation();
  const [leave, cancel, openUp] = [useLeave(), useCancelGame(), useOpenUp()];

  async function ask(how: 'leave' | 'cancel') {
    const words = {
      title: t(`games.${how}Title`),
      confirmLabel: t(`games.${how}`),
      cancelLabel: t('matches.keep'),
    };
    if (await confirm({ ...words, danger: true })) await { leave, cancel }[how].attempt({ id });
  }
  async function askToOpenUp() {
    const words = { title: t('games.openUpTitle'), message: t('games.howItFills') };
    if (await confirm({ ...words, confirmLabel: t('games.openUp') })) await openUp.attempt({ id });
  }

  return (
    <RowGroup>
      {actions.includes('edit') && (
        <ListRow
          icon={Pencil}
          title={t('games.edit')}
          onPress={() => router.push(`/game/edit?id=${id}`)}
        />
      )}
      {actions.includes('openUp') && (
        <ListRow
          icon={Megaphone}
          title={t('games.openUp')}
          disabled={openUp.blocked}
          onPress={askToOpenUp}
        />
      )}
      <ListRow
        icon={Link}
        title={t('games.share')}
        subtitle={t(openToClub ? 'games.shareHint' : 'games.shareHintInvited')}
        onPress={() => share(link)}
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
