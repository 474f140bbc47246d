import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useIsShort } from '../../../components/layout/useIsShort';
import { Text } from '../../../components/look/Text';
import { useColors } from '../../../components/look/theme';
import { useResultWidth } from '../results/useResultWidth';
import { pitchPath } from './pitchPath';

/** @typedef {import('../../../redux/exercises/views').SungNote} SungNote */

const BAR = 14;
const INSET = 3;
/** In semitones, so that a wobble on one note does not fill the picture. */
const LEAST_SPAN = 6;

/** @type {Record<NonNullable<SungNote['mark']>, {sign: string, tone: import('../../../components/look/theme').Tone, spoken: string}>} */
const LOOKS = {
  right: { sign: '✓', tone: 'right', spoken: 'right' },
  close: { sign: '≈', tone: 'warm', spoken: 'close' },
  wrong: { sign: '✕', tone: 'wrong', spoken: 'wrong' },
  unheard: { sign: '?', tone: 'muted', spoken: 'not heard' },
};

/**
 * A bar for each note that was asked, with the voice drawn over it. A take that
 * could not be marked runs across them all.
 * @param {{facts: import('../../../redux/exercises/views').Sung}} props
 */
export function SungNotes({ facts: { passage, notes, frames, kind } }) {
  const colors = useColors();
  const width = useResultWidth();
  const height = useIsShort() ? 64 : 112;
  const columns = passage.events.flatMap(({ notes: [written] }, event) =>
    written
      ? { midi: written.midi, sung: notes.find(note => note.event === event) }
      : [],
  );
  const pitches = columns.flatMap(({ midi, sung }) => [
    midi,
    sung?.sung ?? midi,
  ]);
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const middle = (low + high) / 2;
  const scale = (height - 2 * BAR) / Math.max(LEAST_SPAN, high - low);
  /** @param {number} pitch */
  const yOf = pitch =>
    Math.max(1, Math.min(height - 1, height / 2 - scale * (pitch - middle)));
  const step = width / columns.length;

  /** @type {(part: number[], near: number, left: number, room: number, stroke: string) => import('react').ReactNode} */
  const curve = (part, near, left, room, stroke) => (
    <Path
      d={
        pitchPath(part, {
          near,
          yOf,
          xOf: at => left + (room * at) / part.length,
        }).path
      }
      fill="none"
      stroke={stroke}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
  const voiced = frames.slice(
    frames.findIndex(Boolean),
    frames.map(Boolean).lastIndexOf(true) + 1,
  );
  const marks = notes.flatMap(({ mark }) => (mark ? LOOKS[mark].spoken : []));

  return (
    <View
      accessible
      role="img"
      aria-label={['Your voice against the notes', ...marks].join(', ')}
    >
      <Svg width={width} height={height}>
        {columns.map(({ midi, sung }, place) => {
          const [left, room] = [place * step + INSET, step - 2 * INSET];
          return (
            <G key={place}>
              <Rect
                x={left}
                y={yOf(midi) - BAR / 2}
                width={room}
                height={BAR}
                rx={5}
                fill={colors.line}
              />
              {sung?.mark &&
                sung.to !== undefined &&
                curve(
                  frames.slice(sung.from, sung.to),
                  sung.sung ?? midi,
                  left,
                  room,
                  colors[LOOKS[sung.mark].tone],
                )}
            </G>
          );
        })}
        {kind !== 'marked' &&
          curve(voiced, middle, INSET, width - 2 * INSET, colors.muted)}
      </Svg>
      <View style={styles.signs}>
        {columns.map(({ sung }, place) => (
          <Text
            key={place}
            variant="captionBold"
            tone={sung?.mark && LOOKS[sung.mark].tone}
            centered
            style={styles.sign}
          >
            {sung?.mark && LOOKS[sung.mark].sign}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  signs: { flexDirection: 'row' },
  sign: { flex: 1 },
});
