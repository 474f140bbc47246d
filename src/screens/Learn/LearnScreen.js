import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/controls/Field';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { GAP } from '../../components/look/theme';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { prepareSearch } from '../../redux/catalogue/search';
import { prepareSongSearch } from '../../redux/catalogue/searchSongs';
import { asTyped } from '../../redux/catalogue/searchTerms';
import { useAfterPaint } from '../shared/useAfterPaint';
import { Contents } from './Contents';
import { Matches } from './Matches';

/** @param {import('../../navigation/routes').ScreenProps<'Learn'>} props */
export function LearnScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const isLargeText = useIsLargeText();
  useAfterPaint(prepareSearch);
  useAfterPaint(prepareSongSearch);
  const ways = useMemo(
    /** @returns {import('./Contents').Ways} */
    () => ({
      onSound: itemId => navigation.navigate('Sound', { itemId }),
      onSong: songId => navigation.navigate('Song', { songId }),
      onWord: word => navigation.navigate('Word', { word }),
    }),
    [navigation],
  );
  // Kept through a search, so that it comes back at once and as it was left.
  const contents = useMemo(() => <Contents {...ways} />, [ways]);
  const isSearching = asTyped(query) !== '';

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
      <View style={isSearching ? styles.hidden : styles.contents}>
        {contents}
      </View>
      {isSearching && (
        <Matches {...ways} query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: GAP },
  contents: { gap: GAP },
  hidden: { display: 'none' },
});
