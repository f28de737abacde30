import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/ui/layout';
import { EmptyState } from '@/ui/states';
import { useColors } from '@/ui/theme';

function DeadEnd(props: ComponentProps<typeof EmptyState>) {
  const { background } = useColors();
  return (
    <Column role="main" grow justify="center" style={{ backgroundColor: background }}>
      <EmptyState {...props} />
    </Column>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon={Compass}
      title={t('app.notFound')}
      message={t('app.notFoundHint')}
      action={{ label: t('app.toStart'), onPress: () => router.replace('/') }}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon={CircleAlert}
      title={t('app.crashed')}
      message={t('app.crashedHint')}
      action={{ label: t('app.retry'), onPress: retry }}
    />
  );
}
