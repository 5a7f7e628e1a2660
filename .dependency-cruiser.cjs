const TEST_FILES = '/__tests__/';

/** Forbids source under `fromPath` to import anything under `toPath`. */
function forbidImports(name, fromPath, toPath) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILES }, to: { path: toPath } };
}

module.exports = {
  forbidden: [
    forbidImports('domain-is-self-contained', '^domain/', '^(server|mobile|dev|test|bench)/'),
    forbidImports('server-imports-only-domain', '^server/', '^(mobile|dev|test|bench)/'),
    forbidImports('mobile-imports-only-domain', '^mobile/', '^(server|dev|test|bench)/'),
    forbidImports('source-imports-no-tests', '^(domain|server|mobile|dev)/', `^test/|${TEST_FILES}`),
    forbidImports('kit-imports-no-feature', '^mobile/(components|hooks)/', '^mobile/app/'),
    forbidImports('hooks-import-no-component', '^mobile/hooks/', '^mobile/components/'),
    forbidImports('kit-fetches-nothing', '^mobile/components/', '^mobile/hooks/queries/(?!resource)'),
    forbidImports('context-imports-only-services', '^mobile/context/', '^mobile/(app|components|hooks)/'),
    forbidImports(
      'services-import-no-react-layer',
      '^mobile/services/',
      '^mobile/(app|components|hooks|context)/',
    ),
    {
      name: 'features-meet-only-through-navigation',
      severity: 'error',
      from: { path: '^mobile/app/([A-Z]\\w+)/', pathNot: TEST_FILES },
      to: { path: '^mobile/app/[A-Z]', pathNot: '^mobile/app/$1/' },
    },
    {
      name: 'domain-runs-outside-node',
      severity: 'error',
      from: { path: '^domain/', pathNot: TEST_FILES },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'no-runtime-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'own-imports-resolve',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(\\.|@/|@midmak/)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|dist-phone|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
