/** A server feature imports only the features before it. */
const SERVER_FEATURES = [
  'clubs',
  'members',
  'notifications',
  'accounts',
  'chat',
  'courts',
  'availability',
  'ratings',
  'duos',
  'matches',
  'imports',
  'results',
  'find',
  'challenges',
  'partners',
  'games',
  'series',
  'groups',
  'evenings',
  'invitations',
  'announcements',
  'agenda',
  'calendar',
  'feed',
  'overview',
  'safety',
];

/** So does a feature of the app. A screen that gathers parts of many features comes late. */
const APP_FEATURES = [
  'clubs',
  'notifications',
  'safety',
  'courts',
  'imports',
  'members',
  'clubmates',
  'accounts',
  'availability',
  'chat',
  'ratings',
  'duos',
  'plans',
  'results',
  'calendar',
  'matches',
  'challenges',
  'invitations',
  'announcements',
  'games',
  'series',
  'groups',
  'evenings',
  'partners',
  'find',
  'agenda',
  'feed',
  'overview',
  'admin',
  'profile',
];

const SERVER = '^apps/server/src';
const APP = '^apps/mobile/src';
const TEST_CODE = ['\\.test\\.tsx?$', '/testing/', '[/.-]testing\\.tsx?$'];
const DEMO_CODE = ['/demo/', '[/.-]demo\\.ts$'];

function forbid(name, from, to) {
  return {
    name,
    severity: 'error',
    from: { path: from, pathNot: [...TEST_CODE, ...DEMO_CODE] },
    to,
  };
}

function inOrder(name, root, features) {
  return [
    ...features.map((feature, index) =>
      forbid(`${name}-feature-order-${feature}`, `${root}/features/${feature}/`, {
        path: `${root}/features/`,
        pathNot: `${root}/features/(${features.slice(0, index + 1).join('|')})/`,
      }),
    ),
    forbid(
      `${name}-feature-has-no-place-in-the-order`,
      `${root}/features/(?!(${features.join('|')})/)`,
      {},
    ),
  ];
}

export default {
  forbidden: [
    forbid('domain-stands-alone', '^packages/domain', { path: '^(apps|packages/contract)' }),
    forbid('packages-know-no-app', '^packages', { path: '^apps' }),
    forbid('packages-run-on-phones', '^packages', { dependencyTypes: ['core'] }),
    forbid('app-knows-no-server', APP, { path: '^apps/server' }),
    forbid('server-knows-no-app', SERVER, { path: '^apps/mobile' }),

    forbid('platform-knows-no-feature', `${SERVER}/platform`, {
      path: SERVER,
      pathNot: `${SERVER}/platform`,
    }),
    forbid('features-know-no-workflow', `${SERVER}/features`, {
      path: SERVER,
      pathNot: `${SERVER}/(features|platform)/`,
    }),
    ...inOrder('server', SERVER, SERVER_FEATURES),

    forbid('app-foundation-knows-no-screen', `${APP}/(ui|client|platform)/`, {
      path: `${APP}/(features|app)/`,
    }),
    ...inOrder('app', APP, APP_FEATURES),
    forbid('nothing-imports-a-route', `${APP}/features/`, { path: `${APP}/app/` }),

    forbid('product-has-no-test-code', '^(apps|packages)/[^/]+/src', { path: TEST_CODE }),
    forbid('no-cycles', '^(apps|packages)', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.cache|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
