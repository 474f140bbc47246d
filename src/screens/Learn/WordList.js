import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** @typedef {import('../../redux/catalogue/words').Word} Word */

const TITLE = 'What the words mean';

/**
 * Folded away until asked for, or found by a search.
 * @param {{words: Word[], isFound: boolean, onOpen: (word: Word) => void}} props
 */
export function WordList({ words, isFound, onOpen }) {
  const [isOpen, setIsOpen] = useState(false);
  if (words.length === 0) {
    return null;
  }
  return (
    <View>
      {!isFound && (
        <Touchable
          label={TITLE}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.title}
        >
          <Text variant="label" tone="accent">
            {TITLE}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="accent" />
        </Touchable>
      )}
      {(isOpen || isFound) && (
        <ButtonRow minWidth={88} columns={3}>
          {words.map(word => (
            <Button
              key={word.title}
              title={word.title}
              icon={isFound ? 'book-outline' : undefined}
              onPress={() => onOpen(word)}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
