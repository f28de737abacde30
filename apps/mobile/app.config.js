// What app.json cannot know: which server a phone build belongs to, and who publishes it.

// Android cannot exclude paths, and the calendar's addresses under /api are not the app's to open.
const LINKED = [
  '/register',
  '/reset-password',
  '/sign-in-link',
  '/agenda',
  '/challenge',
  '/chat',
  '/date',
  '/evening',
  '/game',
  '/group',
  '/match',
];

module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_API_URL;
  const appId = process.env.APP_ID;
  const projectId = process.env.EAS_PROJECT_ID;
  const host = server?.startsWith('https://') ? new URL(server).hostname : undefined;
  if (process.env.EAS_BUILD_PROFILE && !host) {
    throw new Error("Set EXPO_PUBLIC_API_URL to your server's https:// address before building.");
  }

  return {
    ...config,
    extra: { ...config.extra, ...(projectId && { eas: { projectId } }) },
    ios: {
      ...config.ios,
      ...(appId && { bundleIdentifier: appId }),
      associatedDomains: host && [`applinks:${host}`, `webcredentials:${host}`],
    },
    android: {
      ...config.android,
      ...(appId && { package: appId }),
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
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
