import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { BackHeader, Screen } from '../../components/Screen';
import { GAP } from '../../components/theme';
import { useIsLargeText } from '../../components/useIsLargeText';
import { prepareSearch } from '../../redux/catalogue/search';
import { symbolOf } from '../../redux/catalogue/searchTerms';
import { useAfterPaint } from '../useAfterPaint';
import { Contents } from './Contents';
import { Matches } from './Matches';

/** @param {import('../../navigation/routes').ScreenProps<'Learn'>} props */
export function LearnScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const isLargeText = useIsLargeText();
  useAfterPaint(prepareSearch);
  /** @type {import('./Contents').Ways} */
  const ways = {
    onSound: useCallback(
      itemId => navigation.navigate('Sound', { itemId }),
      [navigation],
    ),
    onWord: word => navigation.navigate('Word', { word }),
  };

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
      {symbolOf(query) === '' ? (
        <Contents {...ways} />
      ) : (
        <Matches {...ways} query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: GAP } });
