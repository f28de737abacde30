import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { SavingSwitch } from '@/ui/toggles';
import { useHide, useSetOffRanking, useVisibility } from './queries';

/** The part of Profile about who can find the member. `children` are more switches. */
export function SafetySection({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const visibility = useVisibility();
  const hide = useHide();
  const stayOut = useSetOffRanking();
  const consent = visibility.data?.consent;

  return (
    <Section title={t('safety.title')}>
      <RowGroup>
        <SavingSwitch
          label={t('safety.hide.label')}
          hint={t('safety.hide.hint')}
          value={visibility.data?.hidden ?? false}
          disabled={!visibility.data || hide.blocked}
          show={(hidden) => visibility.patch((known) => ({ ...known, hidden }))}
          save={(hidden) => hide.attempt({ hidden })}
        />
        <SavingSwitch
          label={t('safety.offRanking.label')}
          hint={t('safety.offRanking.hint')}
          value={visibility.data?.offRanking ?? false}
          disabled={!visibility.data || stayOut.blocked}
          show={(offRanking) => visibility.patch((known) => ({ ...known, offRanking }))}
          save={(offRanking) => stayOut.attempt({ offRanking })}
        />
        {children}
        {consent && (
          <ListRow
            icon={HeartHandshake}
            title={t('safety.consent.title')}
            subtitle={t(`safety.consent.own.${consent}`)}
          />
        )}
        <ListRow
          icon={Ban}
          title={t('safety.blocked.title')}
          onPress={() => router.push('/blocked')}
        />
        <ListRow
          icon={BookOpen}
          title={t('safety.rules.title')}
          onPress={() => router.push('/house-rules')}
        />
        <ListRow
          icon={LockKeyhole}
          title={t('safety.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </RowGroup>
    </Section>
  );
}
