/** What a learner does. Each scene ends by asking for the sound that is then heard out and measured. */

const settings = { range: 'mid', tempoBpm: 100 };

const example = (app, itemId, mode) =>
  app.perform(app.exampleOf({ itemId, mode }, settings).passage);
const interval = app => example(app, 'int-p5', 'ascending');
const chord = app => example(app, 'chord-dom13', 'harmonic');

/** A cadence, its rest, and a melody to take down. */
function keyAndLine(app) {
  const itemIds = ['deg-1', 'deg-2', 'deg-3', 'deg-5'];
  const { lead, passage } = app.ask(
    { pool: { exercise: 'dictation', itemIds }, itemId: 'deg-3' },
    { settings, random: app.seededRandom(1) },
  );
  return [lead.cadence, passage].flatMap(app.perform);
}

/** Patterns after their bar of clicks, as quick as the tempo setting makes them. */
const rhythm =
  (...itemIds) =>
  app => {
    const pool = { exercise: 'tapBack', itemIds, modes: ['ascending'] };
    const { passage } = app.frameOf(itemIds, pool, { tempoBpm: 160 });
    return [app.countInTo(passage), passage].flatMap(app.perform);
  };

const plays = stepsOf => phone => phone.play(stepsOf(phone.app));

/** Breaks into the first note, waits, and asks for the interval again. */
const playsAgainAfter = (breakIn, seconds, volume) => async phone => {
  phone.play(interval(phone.app), volume);
  await phone.wait(0.2);
  breakIn(phone);
  await phone.wait(seconds);
  phone.play(interval(phone.app), volume);
};

/**
 * `overlaps`: the last sound starts while the one before it fades.
 * `stopsDead`: the speaker stops with no time for a fade, so clicks count from Resume.
 */
export const SCENES = [
  { name: 'a melodic interval', act: plays(interval) },
  { name: 'a chord', act: plays(chord) },
  { name: 'a key and its line', act: plays(keyAndLine) },
  {
    name: 'sixteenths, a rest and triplets',
    act: plays(rhythm('rhy-ssss', 'rhy-rq', 'rhy-3eee', 'rhy-q')),
  },
  {
    name: 'a rhythm in 6/8',
    act: plays(rhythm('rhy-c-esse', 'rhy-c-rqd', 'rhy-c-qe', 'rhy-c-qd')),
  },
  { name: 'Replay', act: playsAgainAfter(() => {}, 0), overlaps: true },
  {
    name: 'Replay at half volume',
    act: playsAgainAfter(() => {}, 0, 0.5),
    overlaps: true,
  },
  {
    name: 'Resume before the output sleeps',
    act: playsAgainAfter(phone => phone.pause(), 0.1),
  },
  {
    name: 'Resume after a pause',
    act: playsAgainAfter(phone => phone.pause(), 0.5),
  },
  {
    name: 'Resume after a call',
    act: playsAgainAfter(phone => phone.takeCall(), 0.5),
    stopsDead: true,
  },
  {
    name: 'Resume after the background',
    act: playsAgainAfter(phone => phone.goToBackground(), 0.5),
    stopsDead: true,
  },
];
