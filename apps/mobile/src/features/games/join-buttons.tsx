import type { Game } from '@clubmatch/contract/games';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/client/failure';
import { describeFailure } from '@/i18n/failures';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { askPermissionOnce } from '../notifications/permission';
import { useAskToJoin, useJoin, useLeave } from './queries';

export function JoinButtons({ game }: { game: Game }) {
  const { id, mine, misfit, freeSeats, invited, actions } = game;
  const { t } = useTranslation();
  const [join, leave, ask] = [useJoin(), useLeave(), useAskToJoin()];
  const lacking = freeSeats + invited.length;
  if (mine === 'in')
    return lacking > 0 && <Text variant="caption">{t('games.lacking', { count: lacking })}</Text>;
  if (mine === 'waiting')
    return <Text variant="caption">{t('games.waitingPlace', { place: game.waitingPlace })}</Text>;
  const hasSeat = actions.includes('join');
  // The host may have widened the level range since the member asked.
  if (mine === 'asking' && !hasSeat) return <Text variant="caption">{t('games.youAsked')}</Text>;
  const welcome = hasSeat || actions.includes('wait');
  if (!welcome && !actions.includes('decline')) {
    const why = misfit ?? (game.busy ? 'you_are_busy' : 'waiting_list_full');
    return (
      <>
        <Text variant="caption">{t(`refusals.${why}`)}</Text>
        {actions.includes('ask') && (
          <Button
            variant="secondary"
            label={t('games.ask')}
            busy={ask.busy}
            disabled={ask.blocked}
            onPress={() => ask.attempt({ id })}
          />
        )}
      </>
    );
  }

  async function takeSeat(orWait: boolean) {
    void askPermissionOnce();
    try {
      const { state, matchId } = await join.run({ id, orWait });
      toast(t(state === 'in' ? 'games.youAreIn' : 'games.youWait'));
      if (matchId) router.push(`/match/${matchId}`);
    } catch (error) {
      if (!isRefusal(error, 'game_full')) return toast(describeFailure(error), 'danger');
      const words = { title: t('games.refusals.game_full'), message: t('games.waitHint') };
      if (await confirm({ ...words, confirmLabel: t('games.wait') })) await takeSeat(true);
    }
  }

  const disabled = join.blocked || leave.busy;
  return (
    <>
      <OfflineNote action={join} />
      <ButtonRow>
        {actions.includes('decline') && (
          <Button
            grow
            variant="secondary"
            label={t('challenges.decline')}
            disabled={disabled}
            onPress={() => leave.attempt({ id })}
          />
        )}
        {welcome && (
          <Button
            grow
            variant={hasSeat ? 'primary' : 'secondary'}
            label={t(hasSeat ? 'games.join' : 'games.wait')}
            busy={join.busy}
            disabled={disabled}
            onPress={() => takeSeat(!hasSeat)}
          />
        )}
      </ButtonRow>
    </>
  );
}
