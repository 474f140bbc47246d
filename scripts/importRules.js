/** ESLint's rules for who may import what. */

/** The folders of `redux/`, lowest first. Each may import only those before it, so there is no cycle. */
const REDUX_FOLDERS = [
  'base',
  'music',
  'voice',
  'taps',
  'catalogue',
  'playback',
  'microphone',
  'settings',
  'sound',
  'exercises',
  'sessions',
  'progress',
  'presets',
  'entitlement',
  'drill',
  'examples',
  'persistence',
  'backup',
  'app',
];

/** The file, or files, that may import each. */
const DEVICE_LIBRARIES = {
  'react-native-iap': 'src/redux/entitlement/iap.js',
  '@react-native-community/netinfo': 'src/redux/entitlement/billing.js',
  'react-native-audio-api': [
    'src/redux/playback/audio.js',
    'src/redux/microphone/input.js',
  ],
  '@react-native-async-storage/async-storage':
    'src/redux/persistence/storage.js',
  '@react-native-documents/picker': 'src/redux/backup/files.js',
  'react-native-file-access': 'src/redux/backup/files.js',
};

const ABOVE_REDUX = ['navigation', 'screens', 'components'];

/**
 * @param files A folder, ending in a slash, or a pattern.
 * @param names The folders and files that they may not import.
 */
function forbid(files, names) {
  const rulesFor = file => ({
    'no-restricted-imports': [
      'error',
      {
        paths: Object.entries(DEVICE_LIBRARIES)
          .filter(([, owner]) => ![owner].flat().includes(file))
          .map(([name, owner]) => ({
            name,
            message: `Only ${[owner].flat().join(' or ')} touches this library.`,
          })),
        patterns: [
          {
            regex: `^(\\.\\.?/)*(${names.join('|')})(/|$)`,
            caseSensitive: true,
            message: 'Imports run one way: see scripts/importRules.js.',
          },
        ],
      },
    ],
  });
  return [
    {
      files: [files.replace(/\/$/, '/**')],
      ignores: ['**/*.test.js'],
      rules: rulesFor(),
    },
    ...[...new Set(Object.values(DEVICE_LIBRARIES).flat())]
      .filter(owner => owner.startsWith(files))
      .map(owner => ({ files: [owner], rules: rulesFor(owner) })),
  ];
}

const outside = name => `\\.\\./${name}`;

exports.importRules = [
  ...forbid('src/navigation/', ['App']),
  ...forbid('src/screens/', ['navigation']),
  ...forbid('src/components/', [
    'navigation',
    'screens',
    'redux',
    'react-redux',
  ]),
  // A folder that is not listed yet can import none of the others.
  ...forbid('src/redux/**', [...ABOVE_REDUX, ...REDUX_FOLDERS]),
  ...REDUX_FOLDERS.flatMap((folder, place) =>
    forbid(`src/redux/${folder}/`, [
      ...ABOVE_REDUX,
      ...REDUX_FOLDERS.slice(place + 1).map(outside),
    ]),
  ),
];
