import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { useHide, useVisibility } from './queries';

/** In Find: why the member gets no challenges, or sees only part of the club. */
export function VisibilityNote() {
  const { t } = useTranslation();
  const visibility = useVisibility().data;
  const hide = useHide();
  if (visibility?.hidden) {
    const action = { label: t('safety.hide.undo'), onPress: () => hide.attempt({ hidden: false }) };
    return <Banner icon={EyeOff} message={t('safety.hide.note')} action={action} />;
  }
  if (visibility?.consent !== 'juniors') return null;
  return <Banner tone="good" icon={HeartHandshake} message={t('safety.consent.own.juniors')} />;
}
