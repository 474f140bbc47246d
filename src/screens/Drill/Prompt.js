import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/look/Text';
import { capitalised } from '../../components/look/format';
import { GAP } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShort } from '../../components/layout/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { playPrompt } from '../../redux/drill/listening';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { MutedNote } from '../shared/SoundNotice';
import { TRACK_LOOKS } from '../words/tracks';
import { Speaker } from './Speaker';
import { MOST_IN_VIEW } from './Stage';

/** @typedef {import('../../redux/exercises/exercises').Question} Question */

const COUNTS = 'zero one two three four five six seven eight'.split(' ');

/**
 * `['Which four notes?', 'In E♭ major']`
 * @param {Question} question
 * @param {string} keyName
 */
function wordsFor(question, keyName) {
  const { choices, parts, key, mode, steps } = question;
  const { track } = getItem(choices[0]);
  const { noun } = TRACK_LOOKS[track];
  const asked = parts.length > 1 ? `${COUNTS[parts.length]} ${noun}s` : noun;
  // A count that only some answers have would tell them apart.
  const isCountShared = choices.every(
    id => getItem(id).numerals?.length === steps.length,
  );
  const chords = isCountShared ? `${steps.length} chords` : 'Chords in turn';
  const manner = TRAITS[track].modes.length > 1 ? capitalised(mode) : chords;
  const setting = key ? `In ${keyName}` : manner;
  // A list that is cut between two rows would look complete.
  const count =
    choices.length > MOST_IN_VIEW ? ` · ${choices.length} answers` : '';
  return [`Which ${asked}?`, setting + count];
}

/**
 * What is asked, or the way on from a pause.
 * @param {{question: Question, keyName: string}} props `keyName` shows only if the question sets a key.
 */
export function Prompt({ question, keyName }) {
  const dispatch = useAppDispatch();
  const isUnavailable = useAppSelector(state => state.sound.unavailable);
  const isPaused = useAppSelector(state => state.drill.paused);
  const isMuted = useAppSelector(state => state.settings.volume === 0);
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();
  const [title, detail] = wordsFor(question, keyName);
  const isLine = question.parts.length > 1;
  const isCramped = isLine ? isShort || isLargeText : isShort && isLargeText;
  // The slots show what is asked, and Undo needs the room.
  const leavesItToSlots = isLine && isShort && isLargeText;
  const replay = () => dispatch(playPrompt());

  return isPaused ? (
    <View style={styles.centre}>
      <Text variant="title">Paused</Text>
      <View style={styles.resume}>
        <Button title="Resume" icon="play" filled takesFocus onPress={replay} />
      </View>
    </View>
  ) : (
    <View style={[styles.centre, isCramped && styles.cramped]}>
      {!isUnavailable && !isCramped && (
        <Speaker
          size={isShort || isLine ? 84 : 172}
          muted={isMuted}
          onPress={replay}
        />
      )}
      {!leavesItToSlots && (
        <Text
          variant={isCramped && isLargeText ? 'captionBold' : 'title'}
          centered
        >
          {title}
        </Text>
      )}
      <Text variant="caption" tone="muted" centered>
        {detail}
      </Text>
      <MutedNote />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  cramped: { gap: 0 },
  resume: { minWidth: 180, marginTop: GAP },
});
