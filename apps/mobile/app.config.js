// What app.json cannot know: which server a phone build belongs to, and who publishes it.

// Android cannot exclude paths, and the calendar's addresses under /api are not the app's to open.
const LINKED = [
  '/register',
  '/reset-password',
  '/agenda',
  '/challenge',
  '/chat',
  '/game',
  '/match',
];

module.exports = ({ config }) => {
  const { EXPO_PUBLIC_API_URL: server, EAS_BUILD_PROFILE: profile } = process.env;
  const { APP_ID, EAS_PROJECT_ID, GOOGLE_SERVICES_JSON } = process.env;
  const host = server?.startsWith('https://') ? new URL(server).hostname : undefined;
  if (profile && !host) {
    throw new Error("Set EXPO_PUBLIC_API_URL to your server's https:// address before building.");
  }

  return {
    ...config,
    extra: { ...config.extra, ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }) },
    ios: {
      ...config.ios,
      bundleIdentifier: APP_ID ?? config.ios.bundleIdentifier,
      associatedDomains: host && [`applinks:${host}`, `webcredentials:${host}`],
    },
    android: {
      ...config.android,
      package: APP_ID ?? config.android.package,
      googleServicesFile: GOOGLE_SERVICES_JSON,
      intentFilters: host && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINKED.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
  };
};
