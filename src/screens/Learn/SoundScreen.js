import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { BackHeader, Screen } from '../../components/Screen';
import { StackedButton } from '../../components/StackedButton';
import { Text } from '../../components/Text';
import { capitalised } from '../../components/format';
import { useIsLargeText } from '../../components/useIsLargeText';
import { getItem } from '../../redux/catalogue/catalogue';
import { TRAITS } from '../../redux/catalogue/tracks';
import { useAppDispatch } from '../../redux/hooks';
import { playExample } from '../../redux/examples/examples';
import { MutedNote, SoundNotice } from '../SoundNotice';
import { TRACK_LOOKS } from '../tracks';
import { useSilenceOnLeaving } from '../useSound';
import { LitKeys } from './LitKeys';

/** @param {import('../../navigation/routes').ScreenProps<'Sound'>} props */
export function SoundScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const item = getItem(route.params.itemId);
  const modes = TRAITS[item.track].modes;
  const isLargeText = useIsLargeText();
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
          onPress={() => dispatch(playExample({ itemId: item.id, mode }))}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen
      header={<BackHeader title={item.name} onBack={navigation.goBack} />}
      footer={!isLargeText && playButtons}
    >
      <SoundNotice retry="Tap Play to try again." />
      <MutedNote />
      <Card>
        <View style={styles.summary}>
          <Text
            variant={
              TRACK_LOOKS[item.track].length === 'phrase' ? 'title' : 'display'
            }
            tone="accent"
          >
            {item.abbrev}
          </Text>
          <Text>{item.description}</Text>
        </View>
        <LitKeys item={item} />
        {/* Pinned, they would take most of the screen. */}
        {isLargeText && playButtons}
      </Card>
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
              <Text>{capitalised(where)}</Text>
            </Fill>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  hook: { alignItems: 'flex-start' },
});
