import { StyleSheet, View } from 'react-native';
import { Segments } from '../../../components/controls/Segments';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useAppDispatch, useAppSelector } from '../../../redux/app/hooks';
import {
  NOTE_VIEWS,
  settingsChanged,
} from '../../../redux/settings/settingsSlice';

/** Whether the learner last chose to see notes on a staff, and not on keys. */
export const useIsStaffChosen = () =>
  useAppSelector(state => state.settings.noteView === 'staff');

/**
 * The choice between Keys and Staff, beside some words.
 * @param {{children?: import('react').ReactNode}} props
 */
export function KeysOrStaff({ children }) {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.settings.noteView);
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stacked : styles.row}>
      <View style={!isLargeText && styles.words}>{children}</View>
      <Segments
        label="Show notes on"
        options={NOTE_VIEWS}
        value={chosen}
        onChange={noteView => dispatch(settingsChanged({ noteView }))}
      />
    </View>
  );
}

// Raised, since the targets reach over what follows.
const styles = StyleSheet.create({
  row: { zIndex: 2, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stacked: { zIndex: 2, alignItems: 'flex-start', gap: 4 },
  words: { flex: 1 },
});
