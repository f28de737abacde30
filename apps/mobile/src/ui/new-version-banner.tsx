import { useTranslation } from 'react-i18next';
import { appIsTooOld } from '@/client/connection';
import { newerVersionReady } from '@/client/newer-version';
import { useStore } from '@/client/store';
import { versions } from '@/platform/versions';
import { Banner } from './banner';

export function NewVersionBanner() {
  const { t } = useTranslation();
  const isReady = useStore(newerVersionReady);
  if (useStore(appIsTooOld)) return <Banner message={t('refusals.app_too_old')} />;
  if (!isReady) return null;
  const action = { label: t('app.reload'), onPress: versions.switchToNewer };
  return <Banner tone="good" message={t('app.newVersion')} action={action} />;
}
