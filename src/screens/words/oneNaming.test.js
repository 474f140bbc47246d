import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../testing/fakeStorage';
import {
  answerWrong,
  button,
  choose,
  killAndReopen,
  openWithPremium,
  quit,
  startLesson,
  storageReadyFor,
  tap,
  type,
} from '../../../testing/learner';
import { onPath, unfoldUnits } from '../../../testing/path';
import { findLast } from '../../../testing/shown';
import { ITEMS, getItem } from '../../redux/catalogue/catalogue';
import { TUNES } from '../../redux/catalogue/tunes';
import { WORDS } from '../../redux/catalogue/words';
import { namesOf } from './soundNames';

/** Whatever is shown or spoken under one naming holds nothing of another. */

const SONGS = [...TUNES, ...ITEMS.flatMap(item => item.hooks)].flatMap(
  ({ title, by }) => [title, by],
);

function wordsShown() {
  const words = [];
  findLast(screen.UNSAFE_root, ({ props, children }) => {
    words.push(
      props.accessibilityLabel ?? props['aria-label'] ?? '',
      children.filter(each => typeof each === 'string').join(''),
    );
  });
  return words.map(text =>
    SONGS.reduce((left, song) => left.replaceAll(song, ''), text),
  );
}

/** A note's letter, but not the article A or an augmented interval's symbol. */
const LETTER = /\b([B-G](?![a-z])|A(?=[♯♭]|\d\b| (major|minor)\.|$))/;
const OTHER_NAMINGS = {
  German: /[A-G]([♯♭]| (sharp|flat)\b(?! (\(|or)))/,
  'Do re mi': RegExp(
    `${LETTER.source}|\\b(re|mi|fa|sol|la|ti|le|te|fi|ra)\\b|\\(do\\)|^do$`,
  ),
};
const FIGURES = /[iIV°]\s?(6|⁶)/;

describe.each(Object.keys(OTHER_NAMINGS))(
  'in %s, with letters for inversions',
  naming => {
    const strays = () =>
      wordsShown().filter(
        text =>
          OTHER_NAMINGS[naming].test(text) ||
          FIGURES.test(text) ||
          /[{}]/.test(text),
      );

    async function open(storage = createFakeStorage()) {
      await openWithPremium(storage);
      await tap('Settings');
      await choose(naming);
      await choose('Letters (Ib)');
      await killAndReopen(storage);
    }

    test.each([
      'lesson-13',
      'lesson-52',
      'lesson-58',
      'lesson-31',
      'lesson-39',
      'lesson-62',
      'lesson-24',
      'lesson-85',
    ])('%s mixes in no other', async id => {
      await open(storageReadyFor(id));
      expect(strays()).toEqual([]);
      await startLesson();
      for (let round = 0; round < 3; round++) {
        expect(strays()).toEqual([]);
        await answerWrong();
        expect(strays()).toEqual([]);
        await tap('Next');
      }
      await quit();
      await tap('Progress');
      await tap('Insights');
      expect(strays()).toEqual([]);
    });

    test('nor do the path, Custom or Learn', async () => {
      await open();
      await tap('Lesson path');
      await unfoldUnits();
      expect(strays()).toEqual([]);
      await tap('Go back');
      await tap('Custom');
      for (const name of ['Notes in a key', 'Chords in a key', 'Classical']) {
        await choose(name);
        expect(strays()).toEqual([]);
      }
      await tap('Go back');
      await tap('Learn');
      await tap('What the words mean');
      const sounds = [
        'chord-dim',
        'chord-maj-inv1',
        'scale-major',
        'scale-melodic-minor',
        'deg-b3',
        'num-1-inv2',
        'cad-perfect',
        'prog-dameron',
      ];
      for (const { title } of WORDS) {
        await tap(title);
        expect(strays()).toEqual([]);
        await tap('Go back');
      }
      for (const itemId of sounds) {
        type('Search', getItem(itemId).name);
        expect(strays()).toEqual([]);
        await tap(namesOf({ itemId }).spoken);
        expect(strays()).toEqual([]);
        await tap('Go back');
      }
    });
  },
);

test('with minor on La, a minor key’s buttons and walk start there, and a major key’s do not', async () => {
  await openWithPremium(storageReadyFor('lesson-34'));
  await tap('Settings');
  await choose('La');
  await tap('Go back');
  await startLesson();
  expect(button('Degree one')).toHaveTextContent('1la');
  expect(button('Degree flat three')).toHaveTextContent('♭3do');
  await answerWrong();
  expect(screen.getByText(/, la\.$|^It is home already/)).toBeVisible();
  await quit();
  await tap('Lesson path');
  await startLesson(await onPath(/^The whole major key/));
  expect(button('Degree one')).toHaveTextContent('1do');
});
