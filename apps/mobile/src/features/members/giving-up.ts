import type { Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { call } from '@/client/api';
import { useNow } from '@/client/club-clock';
import { useFormat } from '@/i18n/format';
import { confirm } from '@/ui/confirm';

/** Asks whether to give these sports up, if that would end anything. It answers true otherwise. */
export function useConfirmGivingUp() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  return async (sports: Sport[]): Promise<boolean> => {
    if (sports.length === 0) return true;
    const [agenda, { duos }] = await Promise.all([call('agenda.get'), call('duos.mine')]);
    const plans = {
      duos,
      matches: agenda.matches.filter(({ start }) => Date.parse(start) > now),
      games: agenda.games,
      challenges: agenda.challenges,
      invites: agenda.duoInvites,
    };
    const ending = (Object.keys(plans) as (keyof typeof plans)[]).flatMap((kind) => {
      const count = plans[kind].filter(({ sport }) => sports.includes(sport)).length;
      return count > 0 ? t(`members.givingUp.${kind}`, { count }) : [];
    });
    if (ending.length === 0) return true;
    const names = format.list(sports.map((sport) => t(`sport.${sport}`).toLowerCase()));
    return confirm({
      title: t('members.givingUp.title', { sports: names }),
      message: t('members.givingUp.message', { plans: format.list(ending) }),
      confirmLabel: t('members.givingUp.confirm'),
      danger: true,
    });
  };
}
