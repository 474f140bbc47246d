import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Option } from '../../components/Option';
import { Problem } from '../../components/Problem';
import { BackHeader, Screen } from '../../components/Screen';
import { StepSlider } from '../../components/StepSlider';
import { capitalised } from '../../components/format';
import { GAP } from '../../components/theme';
import {
  TRACKS,
  TRACK_MODES,
  idsOfTrack,
} from '../../redux/catalogue/catalogue';
import {
  ROUND_LIMITS,
  customSetup,
  isPlayable,
  problemsOf,
  toggled,
  wholeTrack,
  withTrack,
} from '../../redux/drill/custom';
import { TRACK_LOOKS } from '../tracks';
import { useIsLocked, useStartSession } from '../usePremium';
import { PresetList } from './PresetList';
import { SavePreset } from './SavePreset';
import { SoundPicker } from './SoundPicker';

/** @param {import('../../navigation/routes').ScreenProps<'Custom'>} props */
export function CustomScreen({ navigation, route }) {
  const [selection, setSelection] = useState(() =>
    wholeTrack(route.params?.track ?? 'interval'),
  );
  const isLocked = useIsLocked();
  const start = useStartSession();
  const { track, itemIds, modes, rounds } = selection;
  const problems = problemsOf(selection);
  const legalModes = TRACK_MODES[track];

  /** @param {Partial<typeof selection>} changes */
  const change = changes => setSelection(old => ({ ...old, ...changes }));

  return (
    <Screen
      header={<BackHeader title="Custom" onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          <SavePreset selection={selection} />
          <Button
            title="Start"
            icon={isLocked(selection) ? 'lock-closed' : 'play'}
            filled
            disabled={!isPlayable(selection)}
            onPress={() => start(customSetup(selection))}
          />
        </ButtonRow>
      }
    >
      <PresetList selection={selection} onLoad={setSelection} />
      <View role="radiogroup" aria-label="Track">
        <ButtonRow minWidth={132} columns={2}>
          {TRACKS.map(each => (
            <Option
              key={each}
              role="radio"
              title={TRACK_LOOKS[each].title}
              checked={each === track}
              locked={isLocked({ itemIds: idsOfTrack(each) })}
              onPress={() => setSelection(withTrack(selection, each))}
            />
          ))}
        </ButtonRow>
      </View>
      <SoundPicker
        track={track}
        chosen={itemIds}
        problem={problems.itemIds}
        onChange={chosen => change({ itemIds: chosen })}
      />
      {legalModes.length > 1 && (
        <View role="group" aria-label="Directions" style={styles.directions}>
          <Heading>Directions</Heading>
          <ButtonRow minWidth={112}>
            {legalModes.map(mode => (
              <Option
                key={mode}
                role="checkbox"
                title={capitalised(mode)}
                checked={modes.includes(mode)}
                onPress={() =>
                  change({ modes: toggled(legalModes, modes, mode) })
                }
              />
            ))}
          </ButtonRow>
          <Problem>{problems.modes}</Problem>
        </View>
      )}
      <Card>
        <StepSlider
          title="Rounds"
          {...ROUND_LIMITS}
          value={rounds}
          format={String}
          onChange={count => change({ rounds: count })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ directions: { gap: GAP } });
