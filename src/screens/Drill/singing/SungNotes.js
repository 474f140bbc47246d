import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useIsShort } from '../../../components/layout/useIsShort';
import { Text } from '../../../components/look/Text';
import { useColors } from '../../../components/look/theme';
import { useResultWidth } from '../results/useResultWidth';
import { pitchPath } from './pitchPath';

/** @typedef {import('../../../redux/exercises/views').SungNote} SungNote */

const BAR = 14;
const INSET = 2;
const WIDEST_BAR = 72;
/** In semitones, so that a wobble on one note does not fill the picture. */
const LEAST_SPAN = 6;

/** @type {Record<NonNullable<SungNote['mark']>, {sign: string, tone: import('../../../components/look/theme').Tone}>} */
const LOOKS = {
  right: { sign: '✓', tone: 'right' },
  close: { sign: '≈', tone: 'warm' },
  wrong: { sign: '✕', tone: 'wrong' },
  unheard: { sign: '?', tone: 'muted' },
};

/**
 * Under one line of the staff: a bar for each note that was asked, with the voice
 * drawn over it. A take that could not be marked runs across them all.
 * @param {object} props
 * @param {import('../../../redux/exercises/views').Sung} props.facts
 * @param {import('../../shared/staff/Staff').Starts} props.starts
 */
export function SungNotes({ facts: { passage, notes, frames, kind }, starts }) {
  const colors = useColors();
  const width = useResultWidth();
  const height = useIsShort() ? 56 : 96;
  const gaps = starts.slice(1).map(({ x }, place) => x - starts[place].x);
  const room = Math.min(WIDEST_BAR, ...gaps) - 2 * INSET;
  const columns = starts.flatMap(({ event, x }) =>
    passage.events[event].notes.map(({ midi }) => ({
      midi,
      left: x - room / 2,
      sung: notes.find(note => note.event === event),
    })),
  );
  const pitches = columns.flatMap(({ midi, sung }) => [
    midi,
    sung?.sung ?? midi,
  ]);
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const middle = (low + high) / 2;
  const scale = (height - BAR - 2 * INSET) / Math.max(LEAST_SPAN, high - low);
  /** @param {number} pitch */
  const yOf = pitch =>
    Math.max(1, Math.min(height - 1, height / 2 - scale * (pitch - middle)));

  /** @type {(part: number[], near: number, left: number, across: number, stroke: string) => import('react').ReactNode} */
  const curve = (part, near, left, across, stroke) => (
    <Path
      d={
        pitchPath(part, {
          near,
          yOf,
          xOf: at => left + (across * at) / part.length,
        }).path
      }
      fill="none"
      stroke={stroke}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );

  /** This line's share of the whole take. */
  function unmarked() {
    const first = frames.findIndex(Boolean);
    const perEvent =
      (frames.map(Boolean).lastIndexOf(true) + 1 - first) /
      passage.events.length;
    const from = first + perEvent * starts[0].event;
    const left = starts[0].x - room / 2;
    const across = starts[starts.length - 1].x + room / 2 - left;
    return curve(
      frames.slice(from, from + perEvent * starts.length),
      middle,
      left,
      across,
      colors.muted,
    );
  }

  return (
    <View>
      <Svg width={width} height={height}>
        {columns.map(({ midi, left, sung }) => (
          <G key={left}>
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
        ))}
        {kind !== 'marked' && unmarked()}
      </Svg>
      {kind === 'marked' && (
        <View>
          <Text variant="captionBold"> </Text>
          {columns.map(
            ({ left, sung }) =>
              sung?.mark && (
                <View key={left} style={[styles.sign, { left, width: room }]}>
                  <Text variant="captionBold" tone={LOOKS[sung.mark].tone}>
                    {LOOKS[sung.mark].sign}
                  </Text>
                </View>
              ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { position: 'absolute', alignItems: 'center' },
});
