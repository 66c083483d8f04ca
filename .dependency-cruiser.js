const SERVER = '^apps/server/src';

/** Each may import only those before it. */
const FEATURES = [
  'accounts',
  'certificates',
  'signers',
  'companies',
  'documents',
  'pages',
  'signing',
  'stamps',
  'evidence',
  'portal'
];

const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const within = features => `${SERVER}/features/(${features.join('|')})/`;

export default {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule(
      'platform-knows-no-feature',
      { path: `${SERVER}/platform/` },
      { path: SERVER, pathNot: `${SERVER}/platform/` }
    ),
    ...FEATURES.map((feature, index) =>
      rule(
        `${feature}-imports-only-earlier-features`,
        { path: within([feature]) },
        { path: SERVER, pathNot: [`${SERVER}/platform/`, within(FEATURES.slice(0, index + 1))] }
      )
    ),
    rule(
      'every-folder-has-its-place',
      { path: SERVER, pathNot: [`${SERVER}/(start|platform)/`, within(FEATURES)] },
      {}
    )
  ],
  options: {
    // Imports of types count too.
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] }
  }
};
