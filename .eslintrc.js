// Folders of js/, from the top down. The files directly in js/ sit above them all.
const LAYERS = [
  ['workbench', 'registration', 'inspection', 'settings'],
  ['backup', 'reports', 'gaps', 'poct', 'verticalAudit', 'audits', 'selfcheck'],
  [
    'documents',
    'equipment',
    'groups',
    'reagents',
    'environment',
    'qc',
    'indicators',
    'people',
    'nonconformities',
    'safety',
    'checklists',
    'shifts',
    'studies',
    'exclusions',
    'monthEnd',
    'managementReview',
  ],
  ['import'],
  ['form', 'shell', 'standing'],
  ['records', 'schedules', 'sections', 'signOffs', 'store'],
  ['controls', 'charts'],
  ['theme', 'locale', 'utilities'],
];

const zones = [
  ...LAYERS.map((folders, depth) => ({
    target: folders.map((folder) => `js/${folder}`),
    from: 'js',
    except: LAYERS.slice(depth).flat(),
    message: 'Imports point down the layers or sideways.',
  })),
  {target: 'js/device', from: 'js', except: ['device', ...LAYERS.at(-1)], message: 'An adapter holds no lab logic.'},
  {
    target: ['js/*.js', 'dev/**', 'test/!(device)/**'],
    from: 'js/device',
    message: 'Only index.js hands in the real device services.',
  },
  {target: 'database', from: ['js', 'json'], message: 'A migration must not change when the app does.'},
  {target: ['js', 'index.js'], from: ['dev', 'test'], message: 'Stand-ins and demo data stay out of the app.'},
];

const NOT_ON_PHONE = 'This works on a desktop but not in Hermes, on the phone.';
const missingGlobals = [
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'window',
];
const missingProperties = [
  {property: 'throwIfAborted'},
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
];
const missingSyntax = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  // Iterator helpers, such as map.values().filter(…)
  'CallExpression > MemberExpression.callee' +
    '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
    '[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!="Object"]',
];

const drawnOtherwise = {
  'ObjectExpression:has(> Property[key.name="flexBasis"]) > Property[key.name="flexShrink"]':
    "A phone ignores the basis of a row's only flexible child if it can shrink, so the row never wraps. Use maxWidth.",
  'JSXElement > JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name="length"]':
    'This can draw a bare 0, which a phone allows only in <Text>.',
  'JSXOpeningElement[name.name="Text"] > JSXAttribute[name.name="aria-live"]': 'A phone reads this only on a <View>.',
  'JSXAttribute[name.name="alt"][value.value=""]': 'On a phone this makes a nameless stop. Use aria-hidden.',
  'JSXAttribute[name.name="adjustsFontSizeToFit"]': 'With a line height, iOS can shrink text that already fits.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'build/', 'ios/', 'test-results/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
  },
  overrides: [
    {
      files: ['./index.js', 'js/**', 'database/**'],
      globals: {atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly'},
      rules: {
        'import/no-extraneous-dependencies': ['error', {devDependencies: false}],
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': ['error', ...missingGlobals.map((name) => ({name, message: NOT_ON_PHONE}))],
        'no-restricted-properties': [
          'error',
          ...missingProperties.map((property) => ({...property, message: NOT_ON_PHONE})),
          {object: 'Date', property: 'parse', message: 'Hermes reads fewer date formats than a desktop does.'},
        ],
        'no-restricted-syntax': [
          'error',
          ...missingSyntax.map((selector) => ({selector, message: NOT_ON_PHONE})),
          ...Object.entries(drawnOtherwise).map(([selector, message]) => ({selector, message})),
        ],
      },
    },
    {files: ['js/backup/SealedFile.js', 'test/backup/**'], rules: {'no-bitwise': ['error', {allow: ['^', '^=']}]}},
    {files: ['dev/**', 'test/**', 'web/**'], env: {browser: true, node: true}},
  ],
};
