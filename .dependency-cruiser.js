const never = (name, from, to) => ({ name, severity: 'error', from, to });

const FEATURE = '^app/src/features/([^/]+)/';
const INSIDE_A_FEATURE = '^app/src/features/[^/]+/(?!index\\.ts$)';

/** The server's folders, lowest first. Each may use only those before it. */
const SERVER_LAYERS = [
  'storage',
  'http',
  'publicPages',
  'mail',
  'access',
  'pdf',
  'files',
  'restores',
  'sync',
  'sealing',
  'reports',
  'backup',
  'features',
  'demo',
  'cli',
];

const serverLayers = SERVER_LAYERS.slice(0, -1).map((layer, index) =>
  never(
    `server-${layer}-knows-nothing-above`,
    { path: `^server/src/${layer}/` },
    { path: `^server/src/(${SERVER_LAYERS.slice(index + 1).join('|')})/` },
  ),
);

module.exports = {
  forbidden: [
    never('no-cycles', {}, { circular: true }),
    never(
      'domain-stands-alone',
      { path: '^domain/' },
      { path: '^(app|server)/' },
    ),
    never(
      'domain-does-no-io',
      { path: '^domain/' },
      { dependencyTypes: ['core'] },
    ),
    never('app-not-server', { path: '^app/' }, { path: '^server/' }),
    never('server-not-app', { path: '^server/' }, { path: '^app/' }),
    ...serverLayers,
    never(
      'server-features-stand-apart',
      { path: '^server/src/features/([^/]+)/' },
      { path: '^server/src/features/', pathNot: '^server/src/features/$1/' },
    ),
    never(
      'server-features-are-registered-once',
      { path: '^server/src/[^/]+$', pathNot: '/features\\.ts$' },
      { path: '^server/src/features/' },
    ),
    never(
      'features-meet-at-their-index',
      { path: FEATURE },
      { path: INSIDE_A_FEATURE, pathNot: '^app/src/features/$1/' },
    ),
    never(
      'pages-use-a-features-index',
      { path: '^app/(App\\.tsx|src/pages/)' },
      { path: INSIDE_A_FEATURE },
    ),
    never(
      'shared-code-knows-no-feature',
      { path: '^app/src/(components|hooks|infrastructure|navigation)/' },
      { path: '^app/src/(features|pages)/', pathNot: 'theme\\.ts$' },
    ),
    never(
      'queries-stay-in-the-storage-layer',
      { path: '^app/src/', pathNot: '^app/src/infrastructure/' },
      { path: 'node_modules/drizzle-orm/|/database/(schema|among)\\.ts$' },
    ),
    never(
      'use-cases-know-no-screens',
      { path: '^app/src/(features/[^/]+/application|infrastructure)/' },
      { path: '^app/src.*/(screens|components|hooks|navigation)/' },
    ),
    never(
      'hooks-know-no-screens',
      { path: '^app/src.*/hooks/' },
      { path: '^app/src/.+/screens/' },
    ),
    never(
      'screens-go-through-hooks',
      { path: '^app/src/features/[^/]+/screens/' },
      {
        path: '^app/src.*/(application|infrastructure)/',
        dependencyTypesNot: ['type-only'],
      },
    ),
  ],
  options: {
    exclude: '/(tests|testing)/|(^|/)node_modules/(?!drizzle-orm/)',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
  },
};
