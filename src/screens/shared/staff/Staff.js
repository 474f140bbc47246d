import { useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useCardWidth } from '../../../components/layout/useCardWidth';
import { useIsShort } from '../../../components/layout/useIsShort';
import { Text } from '../../../components/look/Text';
import { scoreOf } from '../../../redux/music/notation/score';
import { useNames } from '../../words/names';
import { StaffLine, labelWidthOf } from './StaffLine';
import { engrave } from './engrave';
import { layOut } from './layout';
import { staffWords } from './staffWords';
import { useVexFlow } from './vexflow';

/** @typedef {import('../../../components/look/theme').Tone} Tone */

/**
 * How one event is set apart.
 * @typedef {object} Mark
 * @property {Tone | (Tone | undefined)[]} [tone] Of all its notes, or of each.
 * @property {string} [label] Under it.
 * @property {Tone} [labelTone]
 * @property {string} [aside] For a screen reader, after its notes.
 */

/**
 * Where the events that begin on one line are, in dp from its left.
 * @typedef {{event: number, x: number}[]} Starts
 */

/** A staff grows with the system's text, up to this. */
const MOST_ZOOM = 1.4;
const NOT_LOADED =
  'The staff did not load. Check your connection, then reload.';

/**
 * @param {import('./layout').Layout} layout
 * @param {import('./layout').Line} line
 * @returns {Starts}
 */
const startsOn = ({ score, scale }, { places }) =>
  places
    .filter(
      ({ column }) =>
        column === score.columns.find(each => each.event === column.event),
    )
    .map(({ column, x }) => ({ event: column.event, x: x * scale }));

/**
 * A passage in notation, on as many lines as it needs.
 * @param {object} props
 * @param {import('../../../redux/music/passage').Passage} props.passage It is drawn anew for each new object.
 * @param {(Mark | undefined)[]} [props.marks] By event.
 * @param {number} [props.lit] The event that is sounding.
 * @param {number} [props.width] In dp, if not that of a card's content.
 * @param {Tone} [props.tone] Of all that is not marked.
 * @param {boolean} [props.isBare] A rhythm alone, with no line or clef, for a control that has a name of its own.
 * @param {boolean} [props.isToRead] It is sung from, and so is kept large.
 * @param {(starts: Starts) => import('react').ReactNode} [props.renderUnder] Drawn under each line.
 */
export function Staff({
  passage,
  marks = [],
  lit,
  width: given,
  tone = 'ink',
  isBare,
  isToRead,
  renderUnder,
}) {
  const names = useNames();
  const vex = useVexFlow();
  const { fontScale } = useWindowDimensions();
  const cardWidth = useCardWidth();
  const isSmall = useIsShort();
  const width = given ?? cardWidth;

  const score = useMemo(() => scoreOf(passage), [passage]);
  // As text, so that new marks with the same labels keep the drawing.
  const labels = marks.map(mark => mark?.label).join('\n');
  const layout = useMemo(() => {
    const labelWidths = labels
      .split('\n')
      .map(label => fontScale * labelWidthOf(label));
    const zoom = isBare ? 1 : Math.min(Math.max(1, fontScale), MOST_ZOOM);
    return layOut(score, {
      width,
      labelWidths,
      isBare,
      isSmall,
      isToRead,
      zoom,
    });
  }, [score, width, labels, fontScale, isBare, isSmall, isToRead]);
  const drawn = useMemo(() => vex && engrave(vex, layout), [vex, layout]);

  const asides = marks.map(mark => mark?.aside);
  return (
    <View
      accessible={!isBare}
      aria-hidden={isBare}
      role="img"
      aria-label={staffWords(passage, score, names, asides)}
      style={[styles.staff, { width }]}
    >
      {layout.lines.map((line, place) => {
        const starts = startsOn(layout, line);
        return (
          <View key={place}>
            <StaffLine
              layout={layout}
              line={line}
              inks={drawn?.[place]}
              starts={starts}
              marks={marks}
              lit={lit}
              tone={tone}
            />
            {renderUnder?.(starts)}
          </View>
        );
      })}
      {vex === null && !isBare && (
        <Text variant="caption" tone="muted" centered style={styles.notice}>
          {NOT_LOADED}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  staff: { maxWidth: '100%', alignSelf: 'center', gap: 6 },
  notice: { position: 'absolute', top: 8, left: 0, right: 0 },
});
