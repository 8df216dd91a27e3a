const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const RESTRICTED_PACKAGES = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
  },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use requestConfirmation or showToast, which follow the theme.',
  },
];

/** Forbids `files` from importing dev/ or the given directories of src/. */
function restrictImports(files, directories) {
  const group = ['@dev/*', '**/dev/*', ...directories.map((directory) => `@/${directory}/*`)];
  const patterns = [{ group, allowTypeImports: true, message: 'See docs/architecture.md.' }];
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES, patterns }] },
  };
}

const PHONE_ONLY_FAULTS = [
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrowFunctionExpression",
    message: 'NativeWind drops a function style on the phone. Use active: classes.',
  },
  {
    selector:
      "JSXOpeningElement:matches([name.name=/^(Image|LinearGradient|BlurView|FlashList|Svg|VideoView)$/], [name.object.name='Animated']) > JSXAttribute[name.name='className']",
    message: 'NativeWind ignores className on a third-party component. Use style.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|RelativeTimeFormat|ListFormat|Segmenter)$/]',
    message: 'Hermes does not implement this.',
  },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'src/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], rules: { 'no-restricted-syntax': ['error', ...PHONE_ONLY_FAULTS] } },
  restrictImports(['src/**', 'index.ts'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/hooks/**'], ['screens', 'components']),
  restrictImports(['src/api/**', 'src/stores/**'], ['screens', 'components', 'hooks']),
  restrictImports(['src/lib/**'], ['screens', 'components', 'hooks', 'stores', 'api']),
  restrictImports(['src/components/ui/**'], ['screens', 'hooks', 'stores', 'api', 'services']),
]);
