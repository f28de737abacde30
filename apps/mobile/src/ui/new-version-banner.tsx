import { useTranslation } from 'react-i18next';
import { newerVersionReady } from '@/client/newer-version';
import { useStore } from '@/client/store';
import { versions } from '@/platform/versions';
import { Banner } from './banner';

export function NewVersionBanner() {
  const { t } = useTranslation();
  if (!useStore(newerVersionReady)) return null;
  const action = { label: t('app.reload'), onPress: versions.switchToNewer };
  return <Banner tone="good" message={t('app.newVersion')} action={action} />;
}
