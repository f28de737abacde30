import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { routeModules } from './on-demand/routes';

registerRootComponent(() => <ExpoRoot context={routeModules} />);
