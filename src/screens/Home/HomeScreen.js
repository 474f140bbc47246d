import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Icon } from '../../components/look/Icon';
import { Screen } from '../../components/layout/Screen';
import { StackedButton } from '../../components/controls/StackedButton';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useAppDispatch } from '../../redux/app/hooks';
import { warmUpSound } from '../../redux/sound/soundThunks';
import { useAfterPaint } from '../shared/useAfterPaint';
import { NextCards } from './NextCards';
import { TodayCard } from './TodayCard';
import { AreaTiles } from './AreaTiles';

const PLACES = /** @type {const} */ ([
  ['Custom', 'options-outline'],
  ['Learn', 'book-outline'],
  ['Progress', 'stats-chart-outline'],
  ['Settings', 'settings-outline'],
]);

/** Opening the audio output takes about 50 ms, so it waits for the first paint. */
function useWarmSound() {
  const dispatch = useAppDispatch();
  useAfterPaint(useCallback(() => dispatch(warmUpSound()), [dispatch]));
}

/** @param {import('../../navigation/routes').ScreenProps<'Home'>} props */
export function HomeScreen({ navigation }) {
  const isLargeText = useIsLargeText();
  useWarmSound();
  return (
    <Screen
      header={
        <Text variant={isLargeText ? 'title' : 'display'} role="heading">
          Ear Training
        </Text>
      }
      footer={
        <ButtonRow minWidth={64} columns={isLargeText ? 2 : 4}>
          {PLACES.map(([route, icon]) => (
            <StackedButton
              key={route}
              title={route}
              icon={icon}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ButtonRow>
      }
    >
      <TodayCard />
      <NextCards />
      <Touchable
        label="Lesson path"
        onPress={() => navigation.navigate('LessonPath')}
        style={styles.pathLink}
      >
        <Text variant="label" tone="accent">
          Lesson path
        </Text>
        <Icon name="chevron-forward" tone="accent" />
      </Touchable>
      <AreaTiles
        onOpen={area => navigation.navigate('Custom', { area })}
        onLocked={() => navigation.navigate('Paywall')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pathLink: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
    paddingHorizontal: 6,
  },
});
