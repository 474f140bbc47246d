import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/look/Text';
import { useColors } from '../../../components/look/theme';

/** @typedef {import('../../../components/look/theme').Tone} Tone */

const LABEL = { height: 17, letter: 7.5, margin: 6 };
/** The band behind the lit note, in units. */
const BAND = 28;

/**
 * About how wide a label is, in dp at ordinary text size, with room beside it.
 * @param {string} label
 */
export const labelWidthOf = label => label.length * LABEL.letter + LABEL.margin;

const Stroke = memo(
  (/** @type {{ink: import('./pen').Ink, color: string}} */ { ink, color }) =>
    ink.strokeWidth > 0 ? (
      <Path
        d={ink.d}
        fill="none"
        stroke={color}
        strokeWidth={ink.strokeWidth}
      />
    ) : (
      <Path d={ink.d} fill={color} />
    ),
);

/**
 * One line of a staff over its labels. It takes the same room with or without its paths.
 * @param {object} props
 * @param {import('./layout').Layout} props.layout
 * @param {import('./layout').Line} props.line
 * @param {import('./pen').Ink[]} [props.inks]
 * @param {{event: number, x: number}[]} props.starts In dp.
 * @param {(import('./Staff').Mark | undefined)[]} props.marks
 * @param {number} [props.lit]
 * @param {Tone} props.tone
 */
export function StaffLine({ layout, line, inks, starts, marks, lit, tone }) {
  const { width, scale } = layout;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  /** @param {number} x In units. It is a share, as a browser's scroll bar may take some width. */
  const across = x => /** @type {const} */ (`${(100 * x) / width}%`);

  /** @param {import('./pen').Ink} ink */
  function toneOf({ event = -1, note = -1 }) {
    const marked = marks[event]?.tone;
    const own = Array.isArray(marked) ? marked[note] : marked;
    return own ?? (event === lit ? 'accent' : tone);
  }

  const labels = starts.flatMap(({ event, x }) => {
    const { label, labelTone = event === lit ? 'accent' : 'muted' } =
      marks[event] ?? {};
    const room = 2 * fontScale * labelWidthOf(label ?? '');
    return label ? (
      <View
        key={event}
        style={[
          styles.label,
          { left: across(x / scale), width: room, marginLeft: -room / 2 },
        ]}
      >
        <Text variant="caption" tone={labelTone}>
          {label}
        </Text>
      </View>
    ) : (
      []
    );
  });

  return (
    <>
      <View style={{ height: line.height * scale }}>
        {inks &&
          line.places.map(
            ({ column, x }) =>
              column.event === lit &&
              !column.isRest && (
                <View
                  key={x}
                  style={[
                    styles.band,
                    {
                      left: across(x - BAND / 2),
                      width: across(BAND),
                      backgroundColor: `${colors.accent}26`,
                    },
                  ]}
                />
              ),
          )}
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${line.height}`}>
          {inks?.map((ink, place) => (
            <Stroke key={place} ink={ink} color={colors[toneOf(ink)]} />
          ))}
        </Svg>
      </View>
      {labels.length > 0 && (
        <View style={{ height: LABEL.height * fontScale }}>{labels}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: 8 },
  label: { position: 'absolute', alignItems: 'center' },
});
