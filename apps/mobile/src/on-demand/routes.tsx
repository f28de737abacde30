import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createElement, useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/client/store';
import { versions } from '@/platform/versions';
import { Screen } from '@/ui/screen';
import { EmptyState, Skeleton } from '@/ui/states';
import { loadRest, rest } from './load';
import { routeFiles } from './route-files';

/** The routes in the first download: the root, the gate of each group, and Welcome. */
const first = require.context('../app', true, /^\.\/(\([\w-]+\)\/)?(_layout|index|welcome)\.tsx$/);

function Waiting() {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (failed) return;
    loadRest().catch(async () => {
      // After an upgrade the server no longer has this version's files.
      if (await versions.hasNewer()) versions.switchToNewer();
      else setFailed(true);
    });
  }, [failed]);

  const retry = { label: t('app.retry'), onPress: () => setFailed(false) };
  return (
    <Screen title="Clubmatch" back={false}>
      {failed ? (
        <EmptyState icon={WifiOff} title={t('offline.unreachable')} action={retry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

const onDemand = (file: string) =>
  function OnDemand(props: object) {
    const screens = useStore(rest)?.screens;
    if (!screens) return <Waiting />;
    const { default: Route, ...settings } = screens<{ default: ComponentType }>(file);
    // The router reads a route's other exports at the start, when this file is not there yet.
    if (Object.keys(settings).length > 0) throw new Error(`${file} may only export a default`);
    return createElement(Route, props);
  };

const modules = new Map(
  routeFiles
    .filter((file) => !first.keys().includes(file))
    .map((file) => [file, { default: onDemand(file) }]),
);

/** What `require.context('../app')` would give the router, with a stand-in for each later screen. */
export const routeModules = Object.assign(
  (file: string): unknown => modules.get(file) ?? first(file),
  {
    ...first,
    keys: () => routeFiles,
  },
) as typeof first;
