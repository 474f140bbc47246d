import { tapUnhurried } from './learner.mjs';

/** From Home and back: Custom's groups, options, refusal and sets. */
export async function tourCustom(page, visit) {
  const choose = name => tapUnhurried(page, name, 'radio');
  await tapUnhurried(page, 'Custom');
  await choose('Chords');
  await visit('Custom with groups', /^Inversions/);
  await choose('Chords in a key');
  await visit('Custom for a chord line');
  await choose('Classical');
  await choose('Minor');
  await visit('Custom for hymns in minor', 'All sounds');
  await choose('Melodies');
  await choose('Real tune');
  await visit('Custom for real tunes');
  await choose('Bass line');
  await visit('Custom for bass lines');
  await choose('Melody');
  await tapUnhurried(page, 'Increase length');
  await tapUnhurried(page, 'None');
  for (const name of ['Degree one', 'Degree sharp four']) {
    await tapUnhurried(page, name, 'checkbox');
  }
  await visit('a melody refused');
  await choose('Minor');
  await choose('Ready-made sets');
  await visit('ready-made sets');
  await page.reload();
}
