// Lint rules: the usual ones for TypeScript and hooks, and the project's own floors and boundaries.
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import path from 'node:path';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'tests/**'];

/** Top floor first. A folder imports from itself and from the floors below. */
const FLOORS = [['app'], ['components'], ['hooks'], ['contexts'], ['lib'], ['constants', 'locales'], ['packages']];

/** The same inside lib/. Folders on one floor do not import each other. */
const LIB_FLOORS = [
  ['runtime'],
  ['notifications'],
  ['calendar', 'inbox', 'phone-calendar', 'reminders', 'search'],
  ['auth', 'holidays', 'ledger', 'lock', 'news', 'schedule'],
  ['sync'],
  ['cache', 'i18n', 'push', 'session'],
  ['api'],
  ['device'],
  ['util'],
];

function pointsDown(floors, from, to) {
  const floorOf = (folder) => floors.findIndex((floor) => floor.includes(folder));
  return from === to || (floorOf(from) >= 0 && floorOf(to) > floorOf(from));
}

/** Each side is a path from the root, as a list of its parts. */
function mayImport([from, fromInner], [to, toInner]) {
  if (from === 'apps' && to === 'apps') return fromInner === toInner;
  if (from === 'apps') return fromInner === 'mobile' || to === 'packages' || to === 'package.json';
  if (from === 'lib' && to === 'lib') return pointsDown(LIB_FLOORS, fromInner, toInner);
  return to === 'assets' || pointsDown(FLOORS, from, to);
}

const partsOf = (file) => path.relative(import.meta.dirname, file).split(path.sep);

function importedParts(specifier, importer) {
  if (specifier.startsWith('@core/')) return ['packages', 'core'];
  if (specifier.startsWith('@/')) return specifier.split('/').slice(1);
  return specifier.startsWith('.') ? partsOf(path.resolve(path.dirname(importer), specifier)) : undefined;
}

const importsPointDown = {
  create(context) {
    const from = partsOf(context.filename);
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration'({ source }) {
        const to = typeof source?.value === 'string' && importedParts(source.value, context.filename);
        if (to && !mayImport(from, to)) {
          const [importer, imported] = [from, to].map((parts) => parts.slice(0, 2).join('/'));
          context.report({ node: source, message: `Imports point down: ${importer} may not import ${imported}.` });
        }
      },
    };
  },
};

const NATIVE_STACK = 'A natively presented route would be drawn above the app lock. Use expo-router/js-stack.';

const EVERYWHERE = [
  { name: 'expo-router', importNames: ['Stack', 'ExperimentalStack'], message: NATIVE_STACK },
  { name: 'expo-router/stack', message: NATIVE_STACK },
  { name: 'expo-router/native-stack', message: NATIVE_STACK },
  {
    name: 'react-native',
    importNames: ['Modal', 'Alert', 'ActionSheetIOS', 'ToastAndroid'],
    message: 'It would be drawn above the app lock. Use the sheets, confirmations and toasts in components/ui.',
  },
  {
    name: 'react-native-screens',
    importNames: ['FullWindowOverlay'],
    message: 'It would be drawn above the app lock.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds every icon to the bundle. Import lucide-react-native/icons/<name>.',
  },
];

const DEVICE_LIBRARY = [
  'expo-(apple-authentication|background-task|calendar|constants|crypto|haptics|linking|local-authentication)',
  'expo-(localization|notifications|screen-capture|secure-store|sqlite|task-manager)',
  '@react-native-(async-storage|community|google-signin|kakao)',
  'react-native-share',
].join('|');
const DEVICE_ONLY = 'Only lib/device imports a device library.';

export default defineConfig(
  { ignores: ['dist', '**/.expo', 'apps/mobile/{dist,ios,android}', 'data', 'test-results'] },
  tseslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks, house: { rules: { 'imports-point-down': importsPointDown } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-control-regex': 'error',
      'no-empty': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: [...FLOORS.flat(), 'apps'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'house/imports-point-down': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: EVERYWHERE,
          patterns: [{ regex: `^(${DEVICE_LIBRARY})`, allowTypeImports: true, message: DEVICE_ONLY }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: `ImportExpression[source.value=/^(${DEVICE_LIBRARY})/]`, message: DEVICE_ONLY },
      ],
    },
  },
  {
    files: ['lib/device/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths: EVERYWHERE }], 'no-restricted-syntax': 'off' },
  },
  {
    files: ['**/*.{js,cjs}', 'lib/device/**/*.{ts,tsx}', ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
);
