import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/look/Icon';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { themedStyles } from '../../components/look/theme';
import { SoundBoxes } from './SoundBoxes';

/**
 * One family of a long track, which folds, and has a checkbox for all its sounds.
 * @param {import('../../redux/catalogue/groups').Group & {
 *   startsOpen: boolean, chosen: string[], onTick: import('./SoundBoxes').OnTick,
 * }} props
 */
export function SoundGroup({ title, itemIds, startsOpen, chosen, onTick }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(startsOpen);
  const count = itemIds.filter(id => chosen.includes(id)).length;
  const isWhole = count === itemIds.length;
  const share = `${count} of ${itemIds.length}`;
  return (
    <View style={styles.group}>
      <Row gap={0}>
        <Touchable
          role="checkbox"
          label={`All in ${title}`}
          aria-checked={isWhole}
          onPress={() => onTick(itemIds, !isWhole)}
          style={styles.box}
        >
          <Icon
            name={isWhole ? 'checkbox' : 'square-outline'}
            size={24}
            tone={isWhole ? 'accent' : 'muted'}
          />
        </Touchable>
        <Touchable
          label={`${title}, ${share} chosen`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.title}
        >
          <Fill>
            <Text variant="captionBold">{title}</Text>
            <Text variant="caption" tone="muted">
              {share}
            </Text>
          </Fill>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Touchable>
      </Row>
      {isOpen && (
        <SoundBoxes itemIds={itemIds} chosen={chosen} onTick={onTick} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.line },
  // Its target reaches into the card's padding, so its box lines up with those below.
  box: { marginLeft: -16, paddingLeft: 16, justifyContent: 'center' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
