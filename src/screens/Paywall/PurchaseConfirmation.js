import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { GAP, GUTTER } from '../../components/theme';
import { isRunning } from '../../redux/drill/drillSlice';
import { confirmationDismissed } from '../../redux/entitlement/shopSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/**
 * Shown above whichever screen is open, since an approval can come at any
 * time. It waits while a drill needs the room.
 */
export function PurchaseConfirmation() {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(
    ({ shop, entitlement, drill }) =>
      shop.isConfirming &&
      entitlement.active &&
      !isRunning(drill) &&
      entitlement.plan,
  );
  return (
    plan && (
      <ScrollView style={styles.area} contentContainerStyle={styles.notice}>
        <Notice
          title="Purchase complete"
          detail={`Thank you. You have the ${plan} Premium plan.`}
          icon="checkmark-circle"
          tone="right"
          onDismiss={() => dispatch(confirmationDismissed())}
        />
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  notice: { paddingHorizontal: GUTTER, paddingTop: GAP },
});
