import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Text } from '../../../components/look/Text';
import {
  RADIUS,
  themedStyles,
  useColors,
} from '../../../components/look/theme';
import { useAppDispatch } from '../../../redux/app/hooks';
import { TRAIL_FRAMES } from '../../../redux/drill/singing/ear';
import { watchVoice } from '../../../redux/drill/singing/microphoneThunks';
import { pitchPath } from './pitchPath';

/** Semitones above and below the middle. */
const REACH = 8;
const MARGIN = 16;
const BAR = 12;

/** @typedef {{midi: number, caption: string, isTarget?: boolean}} Guide */

/**
 * Apart from its frame, since it is drawn again for every buffer.
 * @param {{width: number, height: number, middle: number, guide?: Guide}} props
 */
function Trail({ width, height, middle, guide }) {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const [trail, setTrail] = useState(/** @type {number[]} */ ([]));
  useEffect(() => dispatch(watchVoice(setTrail)), [dispatch]);

  const room = Math.max(0, width - 2 * MARGIN);
  /** @param {number} frame */
  const xOf = frame => MARGIN + (room * frame) / TRAIL_FRAMES;
  /** @param {number} pitch */
  const yOf = pitch =>
    (height / 2) * (1 - Math.max(-1, Math.min(1, (pitch - middle) / REACH)));
  const { path, last } = pitchPath(trail, { near: middle, xOf, yOf });
  return (
    <Svg width={width} height={height}>
      {guide && (
        <Rect
          x={MARGIN}
          y={yOf(guide.midi) - BAR / 2}
          width={guide.isTarget ? room : room / 4}
          height={BAR}
          rx={BAR / 2}
          fill={colors.muted}
          opacity={0.45}
        />
      )}
      <Path
        d={path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {last !== null && (
        <Circle
          cx={xOf(trail.length - 1)}
          cy={yOf(last)}
          r={7}
          fill={colors.accent}
        />
      )}
    </Svg>
  );
}

/**
 * The learner's voice as it sounds, in as much height as it is left.
 * @param {{middle: number, guide?: Guide}} props `guide` is a note that was played.
 */
export function VoiceLine({ middle, guide }) {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label="Your voice, drawn as you sing"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.frame}
    >
      <View style={StyleSheet.absoluteFill}>
        <Trail
          width={size.width}
          height={size.height}
          middle={middle}
          guide={guide}
        />
      </View>
      {guide && (
        <Text
          variant="caption"
          tone="muted"
          style={guide.midi > middle && styles.above}
        >
          {guide.caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    flexGrow: 3,
    minHeight: 84,
    maxHeight: 280,
    justifyContent: 'flex-end',
    paddingHorizontal: MARGIN,
    paddingVertical: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  above: { marginBottom: 'auto' },
}));
