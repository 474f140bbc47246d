/** What the check takes from the app. `appCode.mjs` bundles it. */
export { ask, exampleOf } from '../../../src/redux/exercises/exercises';
export { createAudio } from '../../../src/redux/playback/audio';
export { perform } from '../../../src/redux/playback/steps';
export { createPlayer } from '../../../src/redux/playback/player';
export {
  TIMBRES,
  renderNote,
} from '../../../src/redux/playback/synthesis/renderNote';
export { seededRandom } from '../../../src/redux/base/random';
export { frameOf } from '../../../src/redux/exercises/rhythm/patterns';
export { countInTo } from '../../../src/redux/music/passage';
export {
  CLICK_MIDI,
  renderClick,
} from '../../../src/redux/playback/synthesis/click';
