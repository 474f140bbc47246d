import { Linter } from 'eslint';
import { importRules } from '../../../scripts/importRules';

const isRefused = (file, source) =>
  new Linter().verify(`import '${source}';`, importRules, `src/${file}`)
    .length > 0;

test.each([
  ['redux/playback/player.js', '../drill/drillSlice'],
  ['redux/playback/synthesis/loop.js', '../../exercises/name'],
  ['redux/progress/tally.js', '../drill/record'],
  ['redux/drill/record.js', '../app/store'],
  ['redux/base/dates.js', '../progress/tally'],
  ['redux/music/degrees.js', '../catalogue/catalogue'],
  ['redux/playback/player.js', '../settings/settingsSlice'],
  ['redux/unlisted/file.js', '../drill/record'],
  ['redux/playback/audio.js', '../../screens/tracks'],
  ['redux/playback/audio.js', '../drill/record'],
  ['redux/playback/audio.js', 'react-native-iap'],
  ['redux/playback/player.js', '../microphone/microphone'],
  ['redux/microphone/microphone.js', 'react-native-audio-api'],
  ['navigation/Stack.js', 'react-native-audio-api'],
  ['components/Button.js', '../redux/hooks'],
  ['screens/Home/HomeScreen.js', '../../navigation/Stack'],
])('%s may not import %s', (file, source) => {
  expect(isRefused(file, source)).toBe(true);
});

test.each([
  ['redux/drill/drillSlice.js', '../sound/soundSlice'],
  ['redux/playback/audio.js', 'react-native-audio-api'],
  ['redux/microphone/input.js', 'react-native-audio-api'],
  ['redux/app/store.js', '../drill/drillSlice'],
])('%s may import %s', (file, source) => {
  expect(isRefused(file, source)).toBe(false);
});
