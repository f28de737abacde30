import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { routeModules } from './on-demand/routes';
import { hearBackBeforeRouter } from './platform/browser-exits';

hearBackBeforeRouter();
registerRootComponent(() => <ExpoRoot context={routeModules} />);
