import type { Evening } from '@clubmatch/contract/evenings';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { toast } from '@/ui/toast';
import { askPermissionOnce } from '../notifications/permission';
import { useAttend, useJoin } from './queries';

export const openEvening = (id: string) => router.push(`/evening/${id}`);

/** The one tap that takes the member a step nearer to playing, if there is one. */
export function useSignUp({ id, actions, mine, round }: Evening) {
  const { t } = useTranslation();
  const me = useMe();
  const [join, attend] = [useJoin(), useAttend()];
  // Until play has begun, somebody without a place may well be signing up from home.
  const checksIn = actions.includes('checkIn') && (mine !== null || round > 0);
  const way = checksIn ? 'checkIn' : (['join', 'wait'] as const).find((it) => actions.includes(it));
  if (!way) return undefined;

  const label = t(`evenings.${checksIn && !mine ? 'walkIn' : way}`);

  function press() {
    void askPermissionOnce();
    if (checksIn) return attend.attempt({ id, memberId: me.id, attendance: 'present' });
    return join.attempt({ id }, ({ state }) =>
      toast(t(state === 'in' ? 'games.youAreIn' : 'games.youWait')),
    );
  }
  return { ...join, busy: join.busy || attend.busy, way, label, press };
}
