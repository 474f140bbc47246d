import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../components/look/theme';
import { beatOf } from '../../../redux/exercises/rhythm/patterns';
import { startsOf } from '../../../redux/music/passage';
import { EXTRA_TAP_LEAD } from '../../../redux/taps/markBeats';

const DOT = 10;
/** The dp that a line's last event is taken to fill. */
const LAST_WIDTH = 14;

/**
 * The taps that fell on one line of the staff, each under its place in time.
 * A tap too many is a square, and a note with no tap an empty ring.
 * @param {object} props
 * @param {import('../../../redux/exercises/views').Tapped} props.facts
 * @param {import('../../shared/staff/Staff').Starts} props.starts
 */
export function TapRow({ facts: { passage, beats, taps, missed }, starts }) {
  const colors = useColors();
  const times = startsOf(passage.events).map(ticks => ticks / beatOf(passage));
  const last = starts[starts.length - 1];
  const points = [
    ...starts,
    { event: last.event + 1, x: last.x + LAST_WIDTH },
  ].map(({ event, x }) => ({ at: times[event], x }));
  const from =
    starts[0].event === 0 ? -Infinity : points[0].at - EXTRA_TAP_LEAD;
  const to =
    last.event === passage.events.length - 1
      ? Infinity
      : times[last.event + 1] - EXTRA_TAP_LEAD;

  /** @param {number} at In beats. */
  function xOf(at) {
    const next = points.findIndex(point => point.at > at);
    if (next <= 0) {
      return points[next === 0 ? 0 : points.length - 1].x;
    }
    const [a, b] = [points[next - 1], points[next]];
    return a.x + ((b.x - a.x) * (at - a.at)) / (b.at - a.at);
  }

  /** @param {number} at */
  const isRightAt = at =>
    beats[
      Math.max(0, Math.min(beats.length - 1, Math.floor(at + EXTRA_TAP_LEAD)))
    ];
  const dots = [
    ...taps.map(({ at, isExtra }) => ({
      at,
      look: {
        backgroundColor:
          !isExtra && isRightAt(at) ? colors.right : colors.wrong,
        borderRadius: isExtra ? 1 : DOT,
      },
    })),
    ...missed.map(at => ({
      at,
      look: { borderColor: colors.wrong, borderWidth: 2, borderRadius: DOT },
    })),
  ];
  return (
    <View style={styles.row}>
      {dots
        .filter(({ at }) => at >= from && at < to)
        .map(({ at, look }, place) => (
          <View
            key={place}
            testID="tap"
            style={[styles.dot, look, { left: xOf(at) - DOT / 2 }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: DOT + 4 },
  dot: { position: 'absolute', top: 2, width: DOT, height: DOT },
});
