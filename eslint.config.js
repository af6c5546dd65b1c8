const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['api', 'services'],
  ['styles', 'config', 'utils'],
];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point down the layers listed in eslint.config.js.',
}));

const developmentZone = {
  target: ['./src', './index.js'],
  from: './dev',
  message: 'The production app does not import dev/.',
};

// Prettier turns a stray space between tags into `{' '}`, which only the browser preview accepts.
const spaceOutsideText = {
  selector:
    "JSXElement[openingElement.name.name!='AppText'] > JSXExpressionContainer > Literal[value=' ']",
  message: 'React Native renders a string only inside a text component.',
};

module.exports = defineConfig([
  { ignores: ['android', 'build', 'ios', 'server', '**/.expo', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      'no-restricted-syntax': ['error', spaceOutsideText],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'dev/scripts/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
