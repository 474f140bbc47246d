import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announced } from '../../components/Announced';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { Heading } from '../../components/Heading';
import { BackHeader, Screen } from '../../components/Screen';
import { GAP } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { searchItems } from '../../redux/catalogue/search';
import { searchWords } from '../../redux/catalogue/words';
import { TRACK_LOOKS } from '../tracks';
import { SoundRow } from './SoundRow';
import { WordList } from './WordList';

const NO_MATCH = 'No sound matches';

/** @param {import('../../navigation/routes').ScreenProps<'Learn'>} props */
export function LearnScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const isLargeText = useIsLargeText();
  const found = searchItems(query);
  const words = searchWords(query);
  // The track of the closest match comes first.
  const tracks = [...new Set(found.map(item => item.track))];
  const open = useCallback(
    (/** @type {string} */ itemId) => navigation.navigate('Sound', { itemId }),
    [navigation],
  );

  return (
    <Screen
      scrollKey={query}
      header={
        <View style={styles.header}>
          <BackHeader title="Learn" onBack={navigation.goBack} />
          <Field
            label="Search"
            placeholder={
              isLargeText ? 'Search' : 'Search a name, symbol or song'
            }
            autoCapitalize="none"
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
    >
      <WordList
        words={words}
        isFound={query.trim() !== ''}
        onOpen={word => navigation.navigate('Word', { word })}
      />
      {tracks.map(track => (
        <View key={track}>
          <Heading tone="muted">{TRACK_LOOKS[track].title}</Heading>
          {found
            .filter(item => item.track === track)
            .map(item => (
              <SoundRow key={item.id} item={item} onOpen={open} />
            ))}
        </View>
      ))}
      {found.length + words.length === 0 && (
        <Announced message={NO_MATCH}>
          <EmptyState
            icon="search"
            title={NO_MATCH}
            detail="Try a name such as minor third, a symbol such as m7b5, or a song."
          >
            <Button title="Clear search" onPress={() => setQuery('')} />
          </EmptyState>
        </Announced>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: GAP } });
