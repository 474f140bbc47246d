import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Link } from '../../components/controls/Link';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { findLesson } from '../../redux/catalogue/lessons';
import { wordsNewIn } from '../../redux/catalogue/words';
import { pauseDrill } from '../../redux/drill/drillThunks';

/** The words that a lesson brings in, each leading to its page. Never beside an open question. */
export function WordLinks() {
  const dispatch = useAppDispatch();
  /** @type {import('../../navigation/routes').ScreenProps<'Drill'>['navigation']} */
  const navigation = useNavigation();
  const lesson = useAppSelector(state =>
    findLesson(state.drill.run?.plan.lessonId ?? null),
  );
  const words = lesson ? wordsNewIn(lesson) : [];
  return (
    words.length > 0 && (
      <View style={styles.links}>
        {words.map(word => (
          <Link
            key={word.title}
            title={word.brief ?? word.title}
            label={`About the word: ${word.title}`}
            isMinor
            onPress={() => {
              dispatch(pauseDrill());
              navigation.navigate('Word', { word });
            }}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -6,
  },
});
