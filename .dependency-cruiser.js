/** A layer of `src/` may import only the layers after it. */
const layers = [
  'app',
  'navigation',
  'features',
  'components',
  'theme',
  'store',
  'services',
  'domain',
];

const layerRules = layers.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${layers.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'src-is-platform-independent',
    from: { path: '^src/' },
    to: { path: '^platform/' },
  },
  {
    name: 'shipped-code-has-no-tooling',
    from: {},
    to: { path: '^(dev|test|scripts)/' },
  },
  {
    name: 'shipped-code-has-no-dev-dependencies',
    from: {},
    to: { dependencyTypes: ['npm-dev'], pathNot: '@types/' },
  },
  {
    name: 'features-are-independent',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'views-take-props-only',
    from: { path: '\\.view\\.tsx$' },
    to: {
      path: '^src/store/|^src/components/hooks/|@react-navigation',
      dependencyTypesNot: ['type-only'],
    },
  },
  {
    name: 'core-runs-without-react',
    from: { path: '^src/(domain|store)/', pathNot: 'storeContext' },
    to: { path: 'node_modules/(react|react-native|@types/react)/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'types', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
