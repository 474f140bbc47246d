import { getItem, idsOfTrack } from '../../redux/catalogue/catalogue';
import { MODES } from '../../redux/catalogue/tracks';
import { hookText } from './songs';

const itemsOf = track => idsOfTrack(track).map(getItem);
const SIMPLE_INTERVALS = itemsOf('interval').slice(0, 12);

test('up to the octave each direction has its own song, and harmonic borrows the rising one', () => {
  for (const item of SIMPLE_INTERVALS) {
    expect(item.hooks.map(hook => hook.direction)).toEqual([
      'ascending',
      'descending',
    ]);
  }
  expect(MODES.map(mode => hookText(getItem('int-p4'), mode))).toEqual([
    'Here Comes the Bride, Wagner: the first two notes',
    'Eine kleine Nachtmusik, Mozart: the first two notes',
    'Here Comes the Bride, Wagner: the first two notes (rising there, at once here)',
  ]);
});

test.each([
  ['ascending', /down the|falling/, 'falling there, rising here'],
  ['descending', /rising|piled up|arpeggio/, 'rising there, falling here'],
])(
  'a song that runs against a question played %s says so',
  (mode, words, note) => {
    const contrary = [...itemsOf('chord'), ...itemsOf('scale')].filter(item =>
      words.test(item.hooks[0]?.where ?? ''),
    );
    expect(contrary).not.toEqual([]);
    contrary.forEach(item => expect(hookText(item, mode)).toContain(note));
  },
);

test('the natural minor’s song points at its sixth', () => {
  expect(hookText(getItem('scale-natural-minor'), 'ascending')).toContain(
    'To save us all',
  );
});
