import type { Mailing } from '@clubmatch/contract/invitations';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/ui/chip';
import { Text } from '@/ui/text';
import { useAllowByName } from './queries';

type Props = { allowed: Mailing['membersMayInvite']; onChosen?: () => void };

/** Whether members may invite a listed clubmate who has not joined. */
export function ByNameChoice({ allowed, onChosen }: Props) {
  const { t } = useTranslation();
  const allow = useAllowByName();
  return (
    <>
      <Text>{t('invitations.byName.explanation')}</Text>
      <ChipChoice
        label={t('invitations.byName.setting')}
        options={(['on', 'off'] as const).map((value) => ({
          value,
          label: t(`invitations.byName.${value}`),
        }))}
        value={allowed === null ? null : allowed ? 'on' : 'off'}
        onChange={(value) => void allow.attempt({ allowed: value === 'on' }, onChosen)}
      />
    </>
  );
}
