import { Choice } from '../../components/controls/Choice';
import { Card } from '../../components/layout/Card';
import { Heading } from '../../components/look/Heading';
import { Text } from '../../components/look/Text';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { SCALES } from '../../redux/music/keys';
import { NAMINGS, settingsChanged } from '../../redux/settings/settingsSlice';
import { useNames } from '../words/names';

const NOTE_NAMES = {
  letters: 'Letters',
  german: 'German',
  solfege: 'Do re mi',
};
const INVERSIONS = { figures: 'Figures (I⁶)', letters: 'Letters (Ib)' };

export function NamesCard() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const names = useNames();
  const minor = SCALES.minor
    .slice(0, 3)
    .map(degree => names.syllable(degree, 'minor'));
  return (
    <Card>
      <Heading>Names</Heading>
      <Choice
        title="Notes"
        note={names.text('{C♯}, {E♭}, {B♭}, {B}')}
        options={[...NAMINGS.noteNames]}
        value={settings.noteNames}
        format={value => NOTE_NAMES[value]}
        onChange={noteNames => dispatch(settingsChanged({ noteNames }))}
      />
      {names.hasSyllables ? (
        <Choice
          title="Minor starts on"
          note={minor.join(', ')}
          options={[...NAMINGS.minorStart]}
          value={settings.minorStart}
          onChange={minorStart => dispatch(settingsChanged({ minorStart }))}
        />
      ) : (
        <Text variant="caption" tone="muted">
          Degrees then go by their numbers alone.
        </Text>
      )}
      <Choice
        title="Inversions"
        options={[...NAMINGS.inversions]}
        value={settings.inversions}
        format={value => INVERSIONS[value]}
        onChange={inversions => dispatch(settingsChanged({ inversions }))}
      />
    </Card>
  );
}
