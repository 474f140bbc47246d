import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Disc } from '../../components/look/Disc';
import { Option } from '../../components/controls/Option';
import { Text } from '../../components/look/Text';
import { capitalised } from '../../components/look/format';
import { useIsShort } from '../../components/layout/useIsShort';
import { isSung, taskOfPool } from '../../redux/catalogue/areas';
import { getItem } from '../../redux/catalogue/catalogue';
import { playExample } from '../../redux/examples/examples';
import { exampleOf } from '../../redux/exercises/exercises';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { ExampleKeys } from '../shared/ExampleKeys';
import { ExampleStaff } from '../shared/ExampleStaff';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { fullNameOf } from '../words/soundNames';
import { useSoundingEvent } from '../shared/useSound';
import { wordsOfTask } from '../words/tasks';
import { AnswerGrid } from './AnswerGrid';
import { Songs } from './Songs';
import { Stage } from './Stage';
import { useNames } from '../words/names';
import { WordLinks } from './WordLinks';
import { Humming } from './singing/Humming';
import { MicrophoneTrouble } from './singing/Listening';

const TAP_FIRST =
  'First play each button below, until you can tell them apart.';
const HUM_FIRST = 'First hum any easy note, and see it drawn.';

/** @param {{example: import('../../redux/exercises/shapes').Example}} props */
function SoundCard({ example }) {
  const settings = useAppSelector(state => state.settings);
  const isShort = useIsShort();
  const names = useNames();
  const item = getItem(example.itemId);
  return (
    <Card style={isShort ? styles.shortCard : styles.card}>
      <Text variant={isShort ? 'label' : 'title'}>
        {fullNameOf(item, names, example.pool?.keys?.[0])}
      </Text>
      {item.pattern ? (
        <ExampleStaff example={example} />
      ) : (
        <ExampleKeys example={example} height={isShort ? 42 : 76} />
      )}
      <Text variant={isShort ? 'caption' : 'body'}>{item.description}</Text>
      <Songs item={item} question={exampleOf(example, settings)} />
    </Card>
  );
}

/**
 * Those of some sounds that have reached the speaker, after their key if they have one.
 * @param {string[]} itemIds
 */
function useHeard(itemIds) {
  const [tags, setTags] = useState(/** @type {string[]} */ ([]));
  const sounding = useSoundingEvent();
  // A word's page plays sounds too, while this screen is covered.
  const isShown = useIsFocused();
  const tag = isShown && sounding && sounding.index >= 0 ? sounding.tag : null;
  useEffect(() => {
    if (tag) {
      setTags(earlier => [...earlier, tag]);
    }
  }, [tag]);
  return itemIds.filter(id => tags.includes(id));
}

/**
 * Meet the sounds: a lesson's buttons before its first round, each playing its sound.
 * @param {{lesson: import('../../redux/catalogue/lessons').Lesson}} props
 */
export function Meeting({ lesson }) {
  const dispatch = useAppDispatch();
  const isShort = useIsShort();
  const [mode, setMode] = useState(lesson.modes[0]);
  const [chosen, setChosen] = useState(
    /** @type {string | undefined} */ (undefined),
  );
  const sings = isSung(lesson);
  const buttons = lesson.itemIds.filter(id => !getItem(id).isSungOnly);
  const { asks } = wordsOfTask(taskOfPool(lesson));
  // On iOS, opening restarts the engine that plays.
  const isOpening = useAppSelector(
    state => state.singing.microphone === 'opening',
  );
  const heard = useHeard(lesson.itemIds);

  /**
   * @param {string | undefined} itemId
   * @param {typeof mode} direction
   */
  function meet(itemId, direction) {
    setMode(direction);
    if (itemId && !isOpening) {
      dispatch(
        playExample(
          { itemId, mode: direction, pool: lesson },
          { isKeyFresh: heard.length > 0 },
        ),
      );
      setChosen(itemId);
    }
  }

  return (
    <>
      <Stage answers={lesson.itemIds.length}>
        <SoundNotice retry="Tap a sound to try again." />
        {sings && <MicrophoneTrouble />}
        <Text variant={isShort ? 'label' : 'title'} role="heading">
          Meet the sounds
        </Text>
        {!(isShort && chosen) && (
          <Text tone="muted">
            {lesson.follows === lesson.unit.after && `${lesson.unit.intro} `}
            {asks} {sings ? HUM_FIRST : TAP_FIRST}
          </Text>
        )}
        <MutedNote />
        {lesson.modes.length > 1 && (
          <View role="radiogroup" aria-label="Direction">
            <ButtonRow minWidth={84}>
              {lesson.modes.map(each => (
                <Option
                  key={each}
                  role="radio"
                  title={capitalised(each)}
                  checked={each === mode}
                  compact
                  onPress={() => meet(chosen, each)}
                />
              ))}
            </ButtonRow>
          </View>
        )}
        {sings && <Humming />}
        {chosen && (
          <SoundCard example={{ itemId: chosen, mode, pool: lesson }} />
        )}
        {!chosen && !sings && (
          <View style={styles.waiting}>
            <Disc
              icon="ear"
              fill="line"
              tone="accent"
              size={isShort ? 56 : 96}
            />
          </View>
        )}
        <WordLinks />
      </Stage>
      {buttons.length > 0 && (
        <AnswerGrid
          itemIds={buttons}
          quality={lesson.keys?.[0]}
          stateOf={id =>
            id === chosen ? 'chosen' : heard.includes(id) ? 'heard' : 'open'
          }
          onPress={id => meet(id, mode)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { gap: 10 },
  shortCard: { gap: 4, paddingHorizontal: 10, paddingVertical: 8 },
});
