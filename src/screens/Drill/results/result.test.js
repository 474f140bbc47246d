import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { speaker } from '../../../../testing/fakeAudioApi';
import {
  answerWrong,
  button,
  giveAnswers,
  heardAnswers,
  heardItem,
  heardName,
  openApp,
  openWithPremium,
  otherThan,
  startLesson,
  storageReadyFor,
  storageWithPassed,
  tap,
} from '../../../../testing/learner';
import { exampleOf, explain } from '../../../redux/exercises/exercises';
import { namesFor } from '../../words/names';
import { VIEWS } from './views';

const lastAnnounced = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.at(-1)[0];

async function skipUntil(itemId) {
  while (heardItem().id !== itemId) {
    await tap('Skip');
    await tap('Next');
  }
}

test.each([
  [
    'chord-dom7',
    'chord-maj',
    62,
    'D7',
    'D · F♯ · A · C',
    'Your guess lacked the C.',
  ],
  ['chord-maj', 'chord-maj7', 60, 'C', 'C · E · G', 'Your guess added B.'],
  [
    'chord-aug',
    'chord-min',
    60,
    'Caug',
    'C · E · G♯',
    'Your guess lacked the E and G♯, and added E♭ and G.',
  ],
  [
    'scale-lydian',
    'scale-major',
    60,
    'C Lydian',
    'C · D · E · F♯ · G · A · B',
    'Your guess lacked the F♯, and added F.',
  ],
  [
    'int-p5',
    'int-p4',
    58,
    'B♭ up to F',
    '7 semitones',
    'Your guess, B♭ up to E♭, is 2 semitones too narrow.',
  ],
  [
    'prog-2-5-1',
    'prog-andalusian',
    53,
    'In F major',
    'Gm7 · C7 · Fmaj7 · Fmaj7',
    'Your guess was i–♭VII–♭VI–V.',
  ],
])(
  '%s taken for %s is explained',
  (itemId, guessId, rootMidi, title, notes, difference) => {
    const question = exampleOf(
      { itemId, mode: 'ascending', rootMidi },
      { tempoBpm: 100 },
    );
    const facts = explain(question, [guessId]);
    expect(
      VIEWS[facts.view].wordsOf(facts, namesFor('letters', 'do', 'figures')),
    ).toMatchObject({
      title,
      notes,
      difference,
    });
  },
);

test('a screen reader gets the words that are shown', async () => {
  await openWithPremium(storageWithPassed(14));
  await startLesson();
  await skipUntil('chord-dom7');
  await tap('Major triad');
  const shown = screen.getByText(/^Your guess lacked the /).props.children;
  expect(lastAnnounced()).toMatch(
    /^It was a dominant seventh\. You said a major triad\. .+7: (.+, ){3}/,
  );
  expect(lastAnnounced()).toContain(
    shown.replace('♭', ' flat').replace('♯', ' sharp'),
  );
  expect(lastAnnounced()).not.toMatch(/[♭♯·]/);
});

test('after a result every answer plays from the round’s first note, and nothing is scored twice', async () => {
  const storage = await openApp(storageWithPassed(6));
  await startLesson();
  const [first] = speaker.lastHeard().pitches;
  await answerWrong();
  expect(
    screen.getByText(/^Tap any answer to hear it from [A-G]/),
  ).toBeVisible();
  for (const name of [
    'Minor second',
    'Major second',
    'Minor third',
    'Major third',
  ]) {
    await tap(new RegExp(`^${name}`));
    expect([heardName(), speaker.lastHeard().pitches[0]]).toEqual([
      name,
      first,
    ]);
  }
  expect(storage.days()).toEqual({ '2027-01-05': { answered: 1, correct: 0 } });
});

test('a result’s tune holds the very notes that were asked, and says when it is borrowed', async () => {
  await openApp(storageWithPassed(9));
  await startLesson();
  await skipUntil('int-min3');
  const { pitches } = speaker.lastHeard();
  await tap('Skip');
  await tap(/^Play Greensleeves.*rising there, at once here/);
  expect(speaker.lastHeard().pitches.slice(0, 2)).toEqual(pitches);
});

test('a progression goes chord by chord, marks where the guess differs, and plays each', async () => {
  await openWithPremium(storageReadyFor('lesson-22'));
  await startLesson();
  await skipUntil('prog-1-6-4-5');
  const chords = speaker.lastSteps();
  await tap(/^Pop progression/);
  const names = [
    /^Play 1: I, [^,]+$/,
    /^Play 2: vi, .+m, you said V$/,
    /^Play 3: IV, .+, you said vi$/,
    /^Play 4: V, .+, you said IV$/,
  ];
  for (const [place, name] of names.entries()) {
    await tap(button(name));
    expect(speaker.lastSteps()).toEqual([chords[place]]);
  }
});

test.each([
  [
    'descending',
    'int-p5',
    'int-p4',
    'G down to C',
    'Your guess, G down to D, is 2 semitones too narrow.',
  ],
  [
    'harmonic',
    'int-maj3',
    'int-p5',
    'C with E above',
    'Your guess, C with G above, is 3 semitones too wide.',
  ],
  [
    'ascending',
    'int-maj10',
    'int-maj3',
    'C up to E',
    'Your guess, C up to E, is an octave out: the right notes, but too narrow.',
  ],
])(
  'a result says which way a %s interval went, and if a guess was an octave out',
  (mode, itemId, guessId, title, difference) => {
    const facts = explain(exampleOf({ itemId, mode }, { tempoBpm: 100 }), [
      guessId,
    ]);
    expect(
      VIEWS[facts.view].wordsOf(facts, namesFor('letters', 'do', 'figures')),
    ).toMatchObject({ title, difference });
  },
);

test('in a line, only what was said wrongly is red', async () => {
  await openWithPremium(storageReadyFor('lesson-39'));
  await startLesson();
  const [first, ...rest] = heardAnswers();
  const said = otherThan(first);
  await giveAnswers([said, ...rest]);
  const chip = within(button(/^Play 1:/));
  expect(chip.getByText(first.abbrev)).toHaveStyle({ color: '#1D1B26' });
  expect(chip.getByText(`✕ ${said.abbrev}`)).toHaveStyle({ color: '#C2332B' });
  expect(screen.getByText('3 of 4 right')).toHaveStyle({ color: '#1D1B26' });
});
