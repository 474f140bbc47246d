import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Provider } from 'react-redux';
import { speaker } from '../../../../testing/fakeAudioApi';
import {
  appStore,
  choose,
  openApp,
  tap,
  wait,
} from '../../../../testing/learner';
import {
  notesThatLook,
  queryStaff,
  shownPitches,
} from '../../../../testing/shownStaff';
import { shapesIn } from '../../../../testing/staffShapes.mjs';
import { Staff } from './Staff';

async function tapAll(...names) {
  for (const name of names) {
    await tap(name);
  }
}

async function show(staff) {
  await openApp();
  screen.unmount();
  render(<Provider store={appStore}>{staff}</Provider>);
}

const rhythmOf = (lengths, metre) => ({
  metre,
  isUnpitched: true,
  events: lengths.map(ticks => ({
    notes: ticks > 0 ? [{ midi: 61, fifths: 7 }] : [],
    ticks: Math.abs(ticks),
  })),
});

const drawnLines = () =>
  screen.UNSAFE_root.findAll(node => node.type === 'RNSVGSvgView');

const shapesOn = line =>
  shapesIn(
    line
      .findAll(node => node.type.displayName === 'Path')
      .map(path => path.props),
  );

test('a sound’s page writes it the way that it was last played, and lights each note', async () => {
  await openApp();
  await tapAll('Learn', /^Chords, 38/, 'Minor triad');
  await choose('Staff');
  for (const mode of ['harmonic', 'ascending', 'descending']) {
    await tap(`Play ${mode}`);
    expect(shownPitches()).toEqual(speaker.lastSteps());
  }
  expect(notesThatLook('lit')).toEqual([{ event: 0, midi: 67 }]);
  await wait(650);
  expect(notesThatLook('lit')).toEqual([{ event: 1, midi: 63 }]);
});

test('its labels and its words follow the learner’s names for notes', async () => {
  await openApp();
  await tap('Settings');
  await choose('German');
  await tapAll(/back$/, 'Learn', /^Intervals, 25/, 'Major seventh');
  await choose('Staff');
  expect(queryStaff()).toHaveAccessibleName('Staff, treble clef: C4; H4');
  expect(screen.getByText('H')).toBeVisible();
});

test('a rhythm is said with no pitch', async () => {
  await show(<Staff passage={rhythmOf([8, 4, -12, 24], '2/4')} />);
  expect(queryStaff()).toHaveAccessibleName(
    'Staff, 2/4 time: triplet quarter; triplet eighth; quarter rest; half',
  );
});

test('what is drawn under each line is told where its notes are', async () => {
  const told = [];
  const passage = rhythmOf(Array(32).fill(3), '4/4');
  await show(
    <Staff
      passage={passage}
      width={300}
      renderUnder={starts => {
        told.push(starts);
      }}
    />,
  );
  expect(told.flat().map(({ event }) => event)).toEqual([
    ...passage.events.keys(),
  ]);
  expect(drawnLines().length).toBeGreaterThan(1);
  drawnLines().forEach((line, place) => {
    const heads = shapesOn(line).filter(shape => shape.kind === 'head');
    expect(heads.map(({ x }) => (x * 300) / line.props.vbWidth)).toEqual(
      told[place].map(({ x }) => expect.closeTo(x, 0)),
    );
  });
});

test.each([
  [[4, 4, 4], undefined, 'beam head stem triplet'],
  [[-6, 6], undefined, 'flag head rest stem'],
  [[9, 3, 6], '6/8', 'beam dot head stem'],
])(
  'the bare pattern %j has no line, clef or name, and fits a button',
  async (lengths, metre, kinds) => {
    await show(<Staff passage={rhythmOf(lengths, metre)} width={64} isBare />);
    const [line] = drawnLines();
    const shapes = shapesOn(line);
    expect([...new Set(shapes.map(({ kind }) => kind))].sort().join(' ')).toBe(
      kinds,
    );
    const { vbWidth, vbHeight } = line.props;
    expect(
      shapes.filter(
        s =>
          s.left < 0 || s.top < 0 || s.right > vbWidth || s.bottom > vbHeight,
      ),
    ).toEqual([]);
    expect(queryStaff()).toBeNull();
  },
);

test('Credits names Bravura and VexFlow, and holds each one’s licence', async () => {
  await openApp();
  await tapAll('Settings', 'Credits', 'Bravura’s licence', 'VexFlow’s licence');
  for (const words of [
    /Steinberg .* with Reserved Font Name "Bravura"/,
    /^SIL OPEN FONT LICENSE Version 1.1/,
    /OTHER DEALINGS IN THE FONT SOFTWARE\.$/,
    ...readFileSync('node_modules/vexflow/LICENSE', 'utf8')
      .trim()
      .split('\n\n')
      .slice(1),
  ]) {
    expect(screen.getByText(words)).toBeVisible();
  }
});
