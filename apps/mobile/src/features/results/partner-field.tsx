import type { PlayedMatch } from '@clubmatch/contract/results';
import { type Teams, sideIn, withTeam } from '@clubmatch/domain/teams';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Select } from '@/ui/select';

type Props = { match: PlayedMatch; teams: Teams; onChange: (teams: Teams) => void };

/** The member keeps their side, so the counts that they typed stay theirs. */
export function PartnerField({ match, teams, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const ownSide = sideIn(teams, me.id);
  return (
    <Select
      label={t('results.playedWith')}
      options={match.players
        .filter(({ id }) => id !== me.id)
        .map((player) => ({ value: player.id, label: format.name(player) }))}
      value={teams[ownSide].find((id) => id !== me.id)}
      onChange={(partnerId) => onChange(withTeam(teams, ownSide, [me.id, partnerId]))}
    />
  );
}
