import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Option } from '../../components/controls/Option';
import { Problem } from '../../components/feedback/Problem';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { StepSlider } from '../../components/controls/StepSlider';
import { capitalised } from '../../components/look/format';
import { GAP } from '../../components/look/theme';
import { AREAS, modesOfTask, taskOf } from '../../redux/catalogue/areas';
import {
  firstSelection,
  problemsOf,
  withOption,
} from '../../redux/presets/form';
import {
  ROUND_LIMITS,
  knownPartOf,
  toggled,
} from '../../redux/presets/selection';
import { lastUsedIn, selectionChanged } from '../../redux/presets/presetsSlice';
import { selectLatestCleared } from '../../redux/progress/progressSelectors';
import { customPlan } from '../../redux/drill/pickers/even';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { useShownSelector } from '../shared/useShownSelector';
import { useStartSession } from '../shared/useStartSession';
import { LevelNote } from './LevelNote';
import { OptionFields } from './OptionFields';
import { PresetList } from './PresetList';
import { SavePreset } from './SavePreset';
import { SetList } from './SetList';
import { SoundPicker } from './SoundPicker';
import { AreaPicker } from './AreaPicker';
import { describeProblem } from './problemWords';

/** @param {import('../../navigation/routes').ScreenProps<'Custom'>} props */
export function CustomScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const [area, setArea] = useState(route.params?.area ?? AREAS[0]);
  const [showsSets, setShowsSets] = useState(false);
  const [loads, setLoads] = useState(0);
  const [earlier, setEarlier] = useState(
    /** @type {import('../../redux/presets/selection').Selection[]} */ ([]),
  );
  const remembered = useAppSelector(state => lastUsedIn(state.presets, area));
  const cleared = useShownSelector(selectLatestCleared);
  const selection = useMemo(
    () =>
      (remembered && knownPartOf(remembered)) ?? firstSelection(area, cleared),
    [remembered, area, cleared],
  );
  const needsPremium = useNeedsPremium();
  const start = useStartSession();
  const { modes, rounds } = selection;
  const problems = useMemo(() => problemsOf(selection), [selection]);
  const isRefused = problems.length > 0;
  const legalModes = modesOfTask(taskOf(selection));

  /** @param {Partial<typeof selection>} changes */
  const change = changes =>
    dispatch(selectionChanged({ ...selection, ...changes }));

  /** @param {typeof area} next */
  function open(next) {
    setArea(next);
    setShowsSets(false);
  }

  /** @param {typeof selection} saved */
  function load(saved) {
    dispatch(selectionChanged(saved));
    open(taskOf(saved).area);
    setLoads(loads + 1);
    setEarlier([]);
  }

  // The form scrolls, so what is wrong with it stays beside Start.
  const footer = (
    <View style={styles.stack}>
      {problems.map(problem => (
        <Problem key={problem.kind}>
          {describeProblem(problem, selection)}
        </Problem>
      ))}
      <ButtonRow>
        <SavePreset selection={selection} disabled={isRefused} />
        <Button
          title="Start"
          icon={needsPremium(selection) ? 'lock-closed' : 'play'}
          filled
          disabled={isRefused}
          onPress={() => start(customPlan(selection))}
        />
      </ButtonRow>
    </View>
  );

  const form = (
    <>
      <OptionFields
        selection={selection}
        onChange={(name, value) => {
          dispatch(
            selectionChanged(withOption(selection, name, value, earlier)),
          );
          setEarlier([selection, ...earlier]);
        }}
      />
      {selection.level ? (
        <LevelNote level={selection.level} />
      ) : (
        <SoundPicker
          // Afresh, it unfolds the groups that hold the chosen sounds.
          key={`${area} ${loads}`}
          selection={selection}
          onChange={itemIds => change({ itemIds })}
        />
      )}
      {legalModes.length > 1 && (
        <View role="group" aria-label="Directions" style={styles.stack}>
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
    </>
  );

  return (
    <Screen
      header={<BackHeader title="Custom" onBack={navigation.goBack} />}
      footer={!showsSets && footer}
    >
      <PresetList selection={selection} onLoad={load} />
      <AreaPicker
        area={showsSets ? null : area}
        folds={route.params?.area !== undefined}
        onArea={open}
        onSets={() => setShowsSets(true)}
      />
      {showsSets ? <SetList /> : form}
    </Screen>
  );
}

const styles = StyleSheet.create({ stack: { gap: GAP } });
