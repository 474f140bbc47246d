import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/look/Icon';
import { Link } from '../../components/controls/Link';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { themedStyles } from '../../components/look/theme';
import { SoundBoxes } from './SoundBoxes';

const TITLE_WIDTH = 140;

/**
 * One family of a long track. It starts folded unless it is the first or holds a chosen sound.
 * @param {import('../../redux/catalogue/groups').Group & {
 *   isFirst: boolean, chosen: string[], onTick: import('./SoundBoxes').OnTick,
 * }} props
 */
export function SoundGroup({ title, itemIds, isFirst, chosen, onTick }) {
  const styles = useStyles();
  const flexBasis = TITLE_WIDTH * useWindowDimensions().fontScale;
  const count = itemIds.filter(id => chosen.includes(id)).length;
  const [isOpen, setIsOpen] = useState(isFirst || count > 0);
  const share = `${count} of ${itemIds.length}`;
  return (
    <View style={styles.group}>
      <Row spread gap={0}>
        <Touchable
          label={`${title}, ${share} chosen`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.title, { flexBasis }]}
        >
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={24}
            tone="muted"
          />
          <Fill>
            <Text variant="captionBold">{title}</Text>
            <Text variant="caption" tone="muted">
              {share}
            </Text>
          </Fill>
        </Touchable>
        <Row gap={0}>
          <Link
            title="All"
            label={`All in ${title}`}
            onPress={() => onTick(itemIds, true)}
          />
          <Link
            title="None"
            label={`None in ${title}`}
            onPress={() => onTick(itemIds, false)}
          />
        </Row>
      </Row>
      {isOpen && (
        <SoundBoxes itemIds={itemIds} chosen={chosen} onTick={onTick} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.line },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
