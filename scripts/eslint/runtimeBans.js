const HERMES_MESSAGE = 'Hermes on React Native 0.86 does not implement this.';
const NETWORK_MESSAGE = 'The app makes no network request of its own.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'WebAssembly',
  'Iterator',
  'document',
  'localStorage',
  'location',
  'navigator',
];
const GLOBAL_OBJECTS = ['global', 'globalThis', 'self', 'window'];

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
];

const BANNED_SYNTAX = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes has no iterator helpers. Spread into an array first.',
  },
  {
    selector: 'CallExpression > SpreadElement',
    message:
      'Spreading a large array into a call overflows the stack. Use a loop.',
  },
  {
    selector:
      'CallExpression[callee.name="pMap"] > ObjectExpression > Property[key.name="signal"]',
    message:
      'p-map reads signal.reason, which React Native lacks. Check signal.aborted.',
  },
  {
    selector: 'Literal[value="web"], Property[key.name="web"]',
    message: 'App code must not check for the web platform.',
  },
];

module.exports = [
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ...GLOBAL_OBJECTS.map(name => ({
          name,
          message: 'Name the global directly, so that the bans apply to it.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX],
    },
  },
  {
    files: ['src/**/*.web.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'App code has no web variants.' },
      ],
    },
  },
];
