// Checks the configuration that a store build would get, as Expo works it out with every plugin.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { EXPO_ENV } from './build';

interface Config {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { intentFilters: { data: { pathPrefix: string }[] }[] };
  locales: { nl: { ios: Record<string, string> } };
}
interface Eas {
  build: Record<string, { ios?: { image?: string }; android?: { image?: string } }>;
}

const cwd = 'apps/mobile';
const env = { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://club.example.org' };
const introspect = ['expo', 'config', '--type', 'introspect', '--json'];
const { ios, android, locales } = JSON.parse(
  execFileSync('npx', introspect, { cwd, env, encoding: 'utf8' }),
) as Config;

// Apple refuses an upload whose code links one of these without saying why. The crop picker links the camera.
for (const use of ['Camera', 'PhotoLibrary', 'Calendars', 'CalendarsFullAccess']) {
  const key = `NS${use}UsageDescription`;
  assert.ok(ios.infoPlist[key], `Info.plist lacks ${key}`);
  assert.ok(locales.nl.ios[key], `${key} has no Dutch text`);
}
assert.ok(
  ios.infoPlist.UIApplicationSceneManifest,
  'Without scene support, an app that is built with the iOS 27 SDK does not start',
);
assert.ok(ios.entitlements['aps-environment'], 'The iOS app may not receive pushes');
assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
  'applinks:club.example.org',
  'webcredentials:club.example.org',
]);

const linked = android.intentFilters.flatMap(({ data }) => data.map((link) => link.pathPrefix));
assert.ok(linked.includes('/match'), 'Android does not open links to the server in the app');

const eas = JSON.parse(readFileSync(`${cwd}/eas.json`, 'utf8')) as Eas;
const { dependencies } = JSON.parse(readFileSync(`${cwd}/package.json`, 'utf8')) as {
  dependencies: { expo: string };
};
const image = `sdk-${parseInt(dependencies.expo)}`;
for (const [name, profile] of Object.entries(eas.build))
  for (const platform of ['ios', 'android'] as const)
    assert.equal(profile[platform]?.image, image, `Build ${name} for ${platform} on ${image}`);
