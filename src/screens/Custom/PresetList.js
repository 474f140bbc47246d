import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Dialog } from '../../components/layout/Dialog';
import { Heading } from '../../components/look/Heading';
import { Icon } from '../../components/look/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Link } from '../../components/controls/Link';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { presetDeleted, selectPresets } from '../../redux/presets/presetsSlice';
import { MAX_PRESETS } from '../../redux/presets/savePreset';
import { describeSelection } from './describeSelection';

/** @typedef {import('../../redux/presets/selection').Selection} Selection */
/** @typedef {import('../../redux/presets/presetsSlice').Preset} Preset */

/** More would push the form out of sight. */
const SHOWN_AT_FIRST = 3;

/** @param {Selection} selection */
const contentOf = selection =>
  `${selection.itemIds} ${describeSelection(selection)}`;

/**
 * The saved presets, newest first. The one that the form holds is ticked,
 * and stays in view when the list folds.
 * @param {{selection: Selection, onLoad: (selection: Selection) => void}} props
 */
export function PresetList({ selection, onLoad }) {
  const dispatch = useAppDispatch();
  const presets = useAppSelector(selectPresets);
  const [showsAll, setShowsAll] = useState(false);
  const [loadedId, setLoadedId] = useState('');
  const [doomed, setDoomed] = useState(/** @type {Preset | null} */ (null));
  if (presets.length === 0) {
    return null;
  }
  /** @param {Preset} preset */
  const isLoaded = preset =>
    contentOf(preset.selection) === contentOf(selection);
  const shown = [...presets]
    .reverse()
    .filter(
      (preset, age) =>
        showsAll ||
        age < SHOWN_AT_FIRST ||
        (preset.id === loadedId && isLoaded(preset)),
    );

  /** @param {Preset} preset */
  function remove({ id }) {
    dispatch(presetDeleted({ id }));
    setDoomed(null);
  }

  return (
    <Card style={styles.card}>
      <Row spread>
        <Heading>Presets</Heading>
        <Text variant="caption" tone="muted">
          {presets.length} of {MAX_PRESETS}
        </Text>
      </Row>
      {shown.map(preset => (
        <Row key={preset.id} gap={0} style={styles.row}>
          <Touchable
            label={`Load ${preset.name}${isLoaded(preset) ? ', loaded' : ''}`}
            onPress={() => {
              onLoad(preset.selection);
              setLoadedId(preset.id);
              setShowsAll(false);
            }}
            style={styles.load}
          >
            <Icon
              name={isLoaded(preset) ? 'checkmark-circle' : 'bookmark-outline'}
              tone={isLoaded(preset) ? 'accent' : 'muted'}
            />
            <Fill>
              <Text variant="label">{preset.name}</Text>
              <Text variant="caption" tone="muted">
                {describeSelection(preset.selection)}
              </Text>
            </Fill>
          </Touchable>
          <IconButton
            label={`Delete ${preset.name}`}
            icon="trash-outline"
            size={20}
            onPress={() => setDoomed(preset)}
          />
        </Row>
      ))}
      {shown.length < presets.length && (
        <Link title="Show all presets" onPress={() => setShowsAll(true)} />
      )}
      {doomed && (
        <Dialog title="Delete this preset?" onDismiss={() => setDoomed(null)}>
          <Text tone="muted">{doomed.name}</Text>
          <ButtonRow>
            <Button title="Cancel" onPress={() => setDoomed(null)} />
            <Button
              title="Delete"
              filled
              tone="wrong"
              onPress={() => remove(doomed)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 8 },
  row: { marginRight: -12 },
  load: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
