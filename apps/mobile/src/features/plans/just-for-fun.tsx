import { useTranslation } from 'react-i18next';
import { Switch } from '@/ui/toggles';

type Props = { rated: boolean; onChange: (rated: boolean) => void; hasGuest?: boolean };

/** Whether a match will count is chosen before the others agree to it. */
export function JustForFun({ rated, onChange, hasGuest = false }: Props) {
  const { t } = useTranslation();
  return (
    <Switch
      label={t('plans.forFun')}
      hint={t(hasGuest ? 'clubmates.guestUnrated' : 'plans.forFunHint')}
      value={!rated || hasGuest}
      disabled={hasGuest}
      onChange={(forFun) => onChange(!forFun)}
    />
  );
}
