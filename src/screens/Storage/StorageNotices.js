import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { plural } from '../../components/look/format';
import { GAP, GUTTER } from '../../components/look/theme';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import {
  ENTITLEMENT_KEY,
  PRACTICE_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from '../../redux/persistence/keys';
import {
  repairsAcknowledged,
  sweepFailureAcknowledged,
} from '../../redux/persistence/storageSlice';

/** @type {Record<string, string>} */
const REPAIRS = {
  [PRACTICE_KEY]:
    'Your progress was rebuilt from your past sessions. Answers from a drill that was still open may be missing.',
  [SETTINGS_KEY]: 'Your settings are back at their defaults.',
  [PRESETS_KEY]: 'Your presets could not be read.',
  [ENTITLEMENT_KEY]:
    'Your plan is being checked with the store. If Premium stays locked, use Restore purchases in Settings.',
};

/** @param {import('../../redux/persistence/storageSlice').Repairs} repairs */
const describe = ({ keys, unreadableSessions, unreadablePresets }) =>
  [
    ...keys.map(key => REPAIRS[key]),
    unreadableSessions > 0 &&
      `${plural(unreadableSessions, 'session')} could not be read.`,
    unreadablePresets > 0 &&
      `${plural(unreadablePresets, 'preset')} could not be read.`,
  ]
    .filter(Boolean)
    .join(' ');

/** Trouble with storage, shown above whichever screen is open. */
export function StorageNotices() {
  const dispatch = useAppDispatch();
  const { isWriteFailing, isOldHistoryLeft, repairs } = useAppSelector(
    state => state.storage,
  );
  if (!isWriteFailing && !isOldHistoryLeft && !repairs) {
    return null;
  }
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.notices}>
      {isWriteFailing && (
        <Notice
          title="Not saved yet"
          detail="Storage may be full. Keep the app open and free some space: it will keep trying."
        />
      )}
      {isOldHistoryLeft && (
        <Notice
          title="Old history not deleted yet"
          detail="Your progress was reset, but past sessions are still on this device. The app tries again when it next opens."
          onDismiss={() => dispatch(sweepFailureAcknowledged())}
        />
      )}
      {repairs && (
        <Notice
          title="Saved data was damaged"
          detail={describe(repairs)}
          onDismiss={() => dispatch(repairsAcknowledged())}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  notices: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});
