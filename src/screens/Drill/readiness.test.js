import { screen } from '@testing-library/react-native';
import { speaker } from '../../../testing/fakeAudioApi';
import {
  answerRight,
  answerWrong,
  openWithPremium,
  tap,
  wait,
} from '../../../testing/learner';
import { storageAfter } from '../../../testing/practised';

test('the next round is rendered while the result shows, and Next only starts it', async () => {
  await openWithPremium();
  await tap(/^Scales/);
  await tap('Start');
  const whileReading = [];
  for (let round = 0; round < 5; round++) {
    await answerRight();
    speaker.events = [];
    await wait(100);
    whileReading.push(...speaker.events.splice(0));
    await tap('Next');
    expect(new Set(speaker.events)).toEqual(new Set(['start']));
  }
  expect(new Set(whileReading)).toEqual(new Set(['render']));
});

test('a first round starts its opening note before the rest are rendered', async () => {
  await openWithPremium();
  await tap(/^Scales/);
  speaker.events = [];
  await tap('Start');
  expect(speaker.events.indexOf('start')).toBeLessThanOrEqual(1);
  expect(speaker.events.lastIndexOf('render')).toBeGreaterThan(4);
});

/** A view that is drawn again gets new props. */
const propsUnderTheDrill = () =>
  screen.root
    .findAll(node => node.type === 'RNSScreen')
    .slice(0, -1)
    .flatMap(covered => covered.findAll(node => node.type === 'Text'))
    .map(text => text.props);

test.each([
  ['Home and the path', ['Lesson path', /, available/, 'Start']],
  ['Home', [/^Daily practice/]],
  ['Custom', ['Custom', 'Start']],
  ['Progress and Insights', ['Progress', 'Insights', 'Drill weak spots']],
])('covered by a drill, %s is not drawn again', async (_, taps) => {
  const ids = ['int-min3', 'int-p4', 'int-maj6'];
  await openWithPremium(
    storageAfter(
      ids.map(itemId => ({ itemId, wrong: 5 })),
      ['lesson-01'],
    ),
  );
  for (const name of taps) {
    await tap(name);
  }
  const before = propsUnderTheDrill();
  for (const answer of [answerRight, answerWrong]) {
    await answer();
    await tap('Next');
  }
  const after = propsUnderTheDrill();
  expect(before.length).toBeGreaterThan(20);
  expect(
    after
      .filter((props, i) => props !== before[i])
      .map(props => props.children),
  ).toEqual([]);
});

test('Home is not drawn again as a drill covers it', async () => {
  await openWithPremium(storageAfter([], ['lesson-01']));
  const before = screen.root
    .findAll(node => node.type === 'Text')
    .map(text => text.props);
  await tap(/^Daily practice/);
  const after = propsUnderTheDrill();
  expect(after).toHaveLength(before.length);
  expect(after.filter((props, i) => props !== before[i])).toEqual([]);
});
