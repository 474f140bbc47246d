import { useMemo, useState } from 'react';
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
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRACKS, TRAITS } from '../../redux/catalogue/tracks';
import {
  ROUND_LIMITS,
  isPlayable,
  knownPartOf,
  problemsOf,
  toggled,
  wholeTrack,
} from '../../redux/presets/selection';
import { selectionChanged } from '../../redux/presets/presetsSlice';
import { customPlan } from '../../redux/drill/pickers/even';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { TRACK_LOOKS } from '../tracks';
import { useNeedsPremium } from '../useNeedsPremium';
import { useStartSession } from '../useStartSession';
import { PresetList } from './PresetList';
import { SavePreset } from './SavePreset';
import { SoundPicker } from './SoundPicker';

/** @param {import('../../navigation/routes').ScreenProps<'Custom'>} props */
export function CustomScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const [track, setTrack] = useState(route.params?.track ?? 'interval');
  const remembered = useAppSelector(state => state.presets.lastUsed[track]);
  const selection = useMemo(
    () => (remembered && knownPartOf(remembered)) ?? wholeTrack(track),
    [remembered, track],
  );
  const needsPremium = useNeedsPremium();
  const start = useStartSession();
  const { itemIds, modes, rounds } = selection;
  const problems = problemsOf(selection);
  const legalModes = TRAITS[track].modes;

  /** @param {Partial<typeof selection>} changes */
  const change = changes =>
    dispatch(selectionChanged({ ...selection, ...changes }));

  /** @param {typeof selection} saved */
  function load(saved) {
    change(saved);
    setTrack(saved.track);
  }

  return (
    <Screen
      header={<BackHeader title="Custom" onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          <SavePreset selection={selection} />
          <Button
            title="Start"
            icon={needsPremium(selection) ? 'lock-closed' : 'play'}
            filled
            disabled={!isPlayable(selection)}
            onPress={() => start(customPlan(selection))}
          />
        </ButtonRow>
      }
    >
      <PresetList selection={selection} onLoad={load} />
      <View role="radiogroup" aria-label="Track">
        <ButtonRow minWidth={132} columns={2}>
          {TRACKS.map(each => (
            <Option
              key={each}
              role="radio"
              title={TRACK_LOOKS[each].title}
              checked={each === track}
              locked={needsPremium({ itemIds: idsOfTrack(each) })}
              onPress={() => setTrack(each)}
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
