import type { Match } from '@clubmatch/contract/matches';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unshownFailures } from '@/client/action';
import { useClientId } from '@/client/client-id';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';
import { StartSheet } from '../plans/start-fields';
import { useRepeat } from './queries';

/** Asks the same players for `start`, or for the same time next week, and opens what that made. */
function useAskAgain(matchId: string) {
  const { t } = useTranslation();
  const repeat = useRepeat();
  const { id, renew, send } = useClientId();

  /** Resolves with whether it worked. A failure becomes a toast. */
  async function ask(start?: string) {
    try {
      const { made } = await send(() => repeat.run({ id, matchId, ...(start && { start }) }));
      toast(t(made === 'game' ? 'games.invitesSent' : 'challenges.sent'));
      router.push(`/${made}/${id}`);
      renew();
      return true;
    } catch (error) {
      unshownFailures.emit(error);
      return false;
    }
  }
  return { ...repeat, ask };
}

export function RepeatButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const { ask, busy, blocked } = useAskAgain(matchId);
  return (
    <Button
      variant="secondary"
      icon={Repeat}
      label={t('matches.nextWeek')}
      busy={busy}
      disabled={blocked}
      onPress={() => ask()}
    />
  );
}

export function NewTimeButton({ match: { id, sport, minutes, start } }: { match: Match }) {
  const { t } = useTranslation();
  const { ask, busy, blocked } = useAskAgain(id);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={CalendarClock}
        label={t('matches.newTime')}
        disabled={blocked}
        onPress={() => setOpen(true)}
      />
      {open && (
        <StartSheet
          title={t('matches.newTime')}
          confirmLabel={t('matches.suggest')}
          sport={sport}
          minutes={minutes}
          matchId={id}
          near={start}
          busy={busy}
          onPick={async (picked) => (await ask(picked)) && setOpen(false)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
