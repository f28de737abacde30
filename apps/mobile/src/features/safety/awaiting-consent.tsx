import { JUNIOR_UNDER } from '@clubmatch/domain/joining';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ComponentProps, ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { ContactRow } from '../clubs/contact';
import { useVisibility } from './queries';

export const useAwaitsConsent = () => useVisibility().data?.consent === 'nobody';

type Frame = Pick<ComponentProps<typeof Screen>, 'title' | 'tab' | 'back'>;

/** Takes the place of a list of clubmates, which for this junior could only be empty. */
export function AwaitingConsentScreen(frame: Frame) {
  const { t } = useTranslation();
  const { club } = useMe();
  return (
    <Screen {...frame} onRefresh={useVisibility().refresh}>
      <EmptyState
        icon={HeartHandshake}
        title={t('safety.junior.title')}
        message={t('safety.junior.explanation', { age: JUNIOR_UNDER, club: club.name })}
      />
      <RowGroup>
        <ContactRow />
        <ListRow
          icon={Clock}
          title={t('members.myTimes')}
          subtitle={t('safety.junior.meanwhile')}
          onPress={() => router.push('/availability')}
        />
      </RowGroup>
    </Screen>
  );
}

/** For a tab that shows clubmates. */
export function needsConsent(tab: 'find' | 'ranking' | 'feed', Tab: ComponentType) {
  return function TabWithConsent() {
    const { t } = useTranslation();
    return useAwaitsConsent() ? <AwaitingConsentScreen tab title={t(`tabs.${tab}`)} /> : <Tab />;
  };
}
