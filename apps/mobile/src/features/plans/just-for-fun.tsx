import { useTranslation } from 'react-i18next';
import { Text } from '@/ui/text';
import { Switch } from '@/ui/toggles';

type Props = { rated: boolean; onChange: (rated: boolean) => void; hasGuest?: boolean };

/** Whether a match will count is chosen before the others agree to it. */
export function JustForFun({ rated, onChange, hasGuest = false }: Props) {
  const { t } = useTranslation();
  if (hasGuest) return <Text variant="caption">{t('clubmates.guestUnrated')}</Text>;
  return (
    <Switch
      label={t('plans.forFun')}
      hint={t('plans.forFunHint')}
      value={!rated}
      onChange={(forFun) => onChange(!forFun)}
    />
  );
}
