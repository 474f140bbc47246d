import { button, takeInTheScreen, tapUnhurried } from './learner.mjs';
import { installSinger, muteMicrophone, setRefusing } from './microphone.mjs';
import {
  allowMicrophone,
  notesAsked,
  openSingingLesson,
  sing,
  singRound,
  startRounds,
  startSingingLesson,
  untilListening,
} from './singer.mjs';

const CHOICES = ['Interval', 'Degree', 'Melody', 'Real tune', 'At sight'];

/** The tour's visits to each state of singing. A visit may outlast the app's wait for a voice. */
export async function tourSinging(page, url, visit) {
  async function visitAt(words, name) {
    await page.getByText(words).last().waitFor();
    await visit(name);
  }
  await page.addInitScript(installSinger);

  await openSingingLesson(page, url, 'lesson-95');
  await visit('Before you sing');
  await setRefusing(page, true);
  await tapUnhurried(page, 'Continue');
  await visitAt('The microphone is not allowed', 'the microphone refused');
  await setRefusing(page, false);
  await allowMicrophone(page);
  await visit('Meet the sounds, with no buttons');
  await startRounds(page);
  await untilListening(page);
  await sing(page, [(await notesAsked(page))[0] - 3]);
  await visitAt('Try higher.', 'a retry with its reason');
  await tapUnhurried(page, 'Replay');
  await singRound(page);
  await visitAt(/^Correct/, 'a sung note, right');

  await openSingingLesson(page, url, 'lesson-97');
  await allowMicrophone(page);
  await visit('Meet the sounds, with buttons');
  await visit('a sound to sing, met', 'Major third');
  await startRounds(page);
  await untilListening(page);
  await visit('a question, listening');
  await visitAt('Nothing was heard.', 'nothing heard');
  await untilListening(page);
  await visitAt('come closer', 'a retry with advice');
  await muteMicrophone(page);
  await visitAt('The microphone went silent', 'a microphone fault');
  await tapUnhurried(page, 'Try again');
  await page.getByText('Playing', { exact: true }).waitFor();
  await singRound(page, { alter: ([note]) => [note + 2] });
  await visitAt(/^You sang/, 'a sung note, wrong');
  await takeInTheScreen(page);
  await button(page, /^Sing it again/).click();
  await untilListening(page);
  await visit('practising');

  await startSingingLesson(page, url, 'lesson-108');
  await singRound(page, {
    count: 6,
    alter: notes => notes.with(3, notes[3] + 6),
  });
  await visitAt(/^\d of \d right/, 'a sung melody');

  await startSingingLesson(page, url, 'lesson-112');
  await page.getByText('Playing', { exact: true }).waitFor();
  await visitAt(/^Ready$/, 'sight-singing, with Ready');

  await page.reload();
  await tapUnhurried(page, /^Singing/);
  for (const choice of CHOICES) {
    await tapUnhurried(page, choice, 'radio');
    await visit(`the Singing form, for ${choice}`);
  }
  await tapUnhurried(page, /back$/);
  await tapUnhurried(page, 'Settings');
  await page.getByRole('radio', { name: /^Low \(/ }).scrollIntoViewIfNeeded();
  await visit('Settings with Voice');
}
