import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Icon } from '../../components/look/Icon';
import { Fill, Row } from '../../components/layout/Row';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { StackedButton } from '../../components/controls/StackedButton';
import { Text } from '../../components/look/Text';
import { capitalised } from '../../components/look/format';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useIsShort } from '../../components/layout/useIsShort';
import { getItem } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { tunesOf } from '../../redux/catalogue/tunes';
import { exampleOf, explain } from '../../redux/exercises/exercises';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { playExample } from '../../redux/examples/examples';
import { ExampleKeys } from '../shared/ExampleKeys';
import { ExampleStaff } from '../shared/ExampleStaff';
import { MutedNote, SoundNotice } from '../shared/SoundNotice';
import { TuneButton } from '../shared/TuneButton';
import { KeysOrStaff, useIsStaffChosen } from '../shared/staff/KeysOrStaff';
import { useNames } from '../words/names';
import { namesOf } from '../words/soundNames';
import { TRACK_LOOKS } from '../words/tracks';
import { useSilenceOnLeaving } from '../shared/useSound';
import { Formula } from './Formula';

/** @typedef {import('../../redux/exercises/views').Stack} Stack */

/** @param {import('../../navigation/routes').ScreenProps<'Sound'>} props */
export function SoundScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const item = getItem(route.params.itemId);
  const modes = TRAITS[item.track].modes.slice(
    0,
    item.isSungOnly ? 1 : undefined,
  );
  const settings = useAppSelector(state => state.settings);
  const shown = { itemId: item.id, mode: modes[0] };
  const example = exampleOf(shown, settings);
  const names = useNames();
  const solfege = names.solfege(item, example.lead?.key.quality);
  const isShort = useIsShort();
  const isLargeText = useIsLargeText();
  const { isUnpitched } = example.passage;
  const showsStaff = useIsStaffChosen() || isUnpitched;
  const [played, setPlayed] = useState(shown.mode);
  useSilenceOnLeaving();

  const playButtons = (
    <ButtonRow minWidth={90}>
      {modes.map(mode => (
        <StackedButton
          key={mode}
          title={modes.length > 1 ? capitalised(mode) : 'Play'}
          label={modes.length > 1 ? `Play ${mode}` : 'Play'}
          icon="play"
          filled
          onPress={() => {
            dispatch(playExample({ itemId: item.id, mode }));
            setPlayed(mode);
          }}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <BackHeader title={namesOf(shown).shown} onBack={navigation.goBack} />
      }
      footer={!isLargeText && playButtons}
    >
      <SoundNotice retry="Tap Play to try again." />
      <MutedNote />
      <Card>
        <View style={styles.summary}>
          <Text
            variant={
              TRACK_LOOKS[item.track].length === 'phrase' || item.bothNames
                ? 'title'
                : 'display'
            }
            tone="accent"
          >
            {item.bothNames ?? names.abbrev(item)}
            {solfege && ` · ${solfege}`}
          </Text>
          <Text>{item.description}</Text>
          {item.inversionOf && (
            <Text variant="caption" tone="muted">
              Over middle {names.text('{C}')}, it is{' '}
              {names.stack(/** @type {Stack} */ (explain(example, null)))}.
            </Text>
          )}
          {example.lead && (
            <Text variant="caption" tone="muted">
              Its key, {names.key(example.lead.key)}, plays first.
            </Text>
          )}
        </View>
        {!isUnpitched && <KeysOrStaff />}
        {showsStaff ? (
          <ExampleStaff example={{ ...shown, mode: played }} />
        ) : (
          <ExampleKeys example={shown} height={isShort ? 72 : 110} />
        )}
        <Formula item={item} example={example} />
        {tunesOf(item.id).map(tune => (
          <TuneButton
            key={tune.direction}
            tune={tune}
            rootMidi={example.rootMidi}
            note={`, ${tune.direction}`}
          />
        ))}
        {/* Pinned, they would take most of the screen. */}
        {isLargeText && playButtons}
      </Card>
      {item.hooks.length > 0 && (
        <Card>
          <Heading>Listen for it in</Heading>
          {item.hooks.map(({ direction, title, by, where }) => (
            <Row key={title} style={styles.hook}>
              <Icon name="musical-notes" tone="accent" />
              <Fill>
                <Text variant="label">{title}</Text>
                <Text variant="caption" tone="muted">
                  {direction ? `${capitalised(direction)} · ${by}` : by}
                </Text>
                <Text>{capitalised(names.text(where))}</Text>
              </Fill>
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  hook: { alignItems: 'flex-start' },
});
