import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Dialog } from '../../components/layout/Dialog';
import { Field } from '../../components/controls/Field';
import { Problem } from '../../components/feedback/Problem';
import { Text } from '../../components/look/Text';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { selectPresets } from '../../redux/presets/presetsSlice';
import { hasRoom, savePreset } from '../../redux/presets/savePreset';
import { describeSelection } from './describeSelection';
import { NO_ROOM, describeRefusal } from './problemWords';

const FIELD_LABEL = 'Preset name';

/**
 * The button and its dialog. A name outlasts a refusal and a Cancel.
 * @param {{selection: import('../../redux/presets/selection').Selection, disabled: boolean}} props
 */
export function SavePreset({ selection, disabled }) {
  const dispatch = useAppDispatch();
  const noRoom = useAppSelector(state => !hasRoom(selectPresets(state)));
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');
  const [problem, setProblem] = useState(/** @type {string | null} */ (null));
  const [saved, setSaved] = useState(/** @type {unknown} */ (null));

  function close() {
    setIsOpen(false);
    setProblem(null);
  }

  function save() {
    const refusal = dispatch(savePreset(name, selection));
    setProblem(refusal && describeRefusal(refusal));
    if (!refusal) {
      AccessibilityInfo.announceForAccessibility('Preset saved');
      setSaved(selection);
      setName('');
      close();
    }
  }

  return (
    <>
      <Button
        title="Save preset"
        icon={saved === selection ? 'checkmark' : 'bookmark-outline'}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && noRoom && (
        <Dialog title="No room for a preset" onDismiss={close}>
          <Text tone="muted">{NO_ROOM}</Text>
          <Button title="OK" filled onPress={close} />
        </Dialog>
      )}
      {isOpen && !noRoom && (
        <Dialog title="Save as a preset" onDismiss={close}>
          <Text tone="muted">{describeSelection(selection)}</Text>
          <Text variant="label">{FIELD_LABEL}</Text>
          <Field
            label={FIELD_LABEL}
            autoFocus
            blurOnSubmit={false}
            value={name}
            onChangeText={typed => {
              setName(typed);
              setProblem(null);
            }}
            onSubmitEditing={save}
          />
          <Problem>{problem}</Problem>
          <ButtonRow>
            <Button title="Cancel" onPress={close} />
            <Button title="Save" filled onPress={save} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
