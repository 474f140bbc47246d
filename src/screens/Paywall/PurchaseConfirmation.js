import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { GAP, GUTTER } from '../../components/look/theme';
import { isRunning } from '../../redux/drill/drillSlice';
import { confirmationDismissed } from '../../redux/entitlement/shopSlice';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { adviceAfterBuying, planNames } from '../shared/premium/overlapWords';

/**
 * Shown above whichever screen is open, since an approval can come at any
 * time. It waits while a drill needs the room.
 */
export function PurchaseConfirmation() {
  const dispatch = useAppDispatch();
  const detail = useAppSelector(
    ({ shop, entitlement, drill }) =>
      shop.confirming.length > 0 &&
      !isRunning(drill) &&
      [
        `Thank you. You have the ${planNames(shop.confirming, 'Premium plan')}.`,
        adviceAfterBuying(shop, entitlement),
      ]
        .filter(Boolean)
        .join(' '),
  );
  return (
    detail && (
      <ScrollView style={styles.area} contentContainerStyle={styles.notice}>
        <Notice
          title="Purchase complete"
          detail={detail}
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
