import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { useHide, useStanding } from './queries';

/** In Find: why the member gets no challenges, or sees only part of the club. */
export function StandingNote() {
  const { t } = useTranslation();
  const standing = useStanding().data;
  const hide = useHide();
  if (standing?.hidden) {
    const action = { label: t('safety.hide.undo'), onPress: () => hide.attempt({ hidden: false }) };
    return <Banner icon={EyeOff} message={t('safety.hide.note')} action={action} />;
  }
  if (standing?.consent !== 'juniors') return null;
  return <Banner tone="good" icon={HeartHandshake} message={t('safety.consent.own.juniors')} />;
}
