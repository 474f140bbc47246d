import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/look/Icon';
import { Notice } from '../../components/feedback/Notice';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { Touchable } from '../../components/controls/Touchable';
import { capitalised } from '../../components/look/format';
import {
  GAP,
  RADIUS,
  themedStyles,
  useColors,
} from '../../components/look/theme';
import { askShop, buy } from '../../redux/entitlement/shopThunks';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import {
  PURCHASES_BLOCKED,
  SlowShopNotice,
} from '../shared/premium/ShopNotices';
import { warningsBeforeBuying } from '../shared/premium/overlapWords';

const WORDS = {
  weekly: { period: 'a week', terms: 'Renews every week' },
  yearly: { period: 'a year', terms: 'Renews every year' },
  lifetime: { period: 'once', terms: 'Yours for good' },
};

const OUTAGES = /** @type {const} */ ({
  blocked: PURCHASES_BLOCKED,
  unavailable: {
    title: 'Store unavailable, try later',
    detail: 'Check your connection. All that you already have keeps working.',
    icon: 'cloud-offline',
  },
});

const FAILURES = {
  failed: {
    title: 'The purchase did not go through',
    detail: 'Try again. If the store did charge you, tap Restore purchases.',
  },
  unlisted: {
    title: 'The store says that you already have this plan',
    detail:
      'It has not confirmed it, though. Tap Restore purchases, or check the plan’s payment in the store’s own app.',
  },
};

export function Plans() {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { accent } = useColors();
  const { offers, outage, purchase } = useAppSelector(state => state.shop);
  const entitlement = useAppSelector(state => state.entitlement);
  const failure = (purchase === 'failed' || purchase === 'unlisted') && (
    <Notice {...FAILURES[purchase]} />
  );
  const isBuying = purchase === 'buying';

  if (!offers) {
    return (
      <Card style={styles.waiting}>
        <ActivityIndicator color={accent} aria-label="Loading prices" />
        <Text tone="muted">Asking the store for its prices…</Text>
      </Card>
    );
  }
  if (offers.length === 0) {
    return (
      <>
        {failure}
        <Notice {...OUTAGES[outage]} />
        <Button title="Try again" onPress={() => dispatch(askShop())} />
      </>
    );
  }

  // Android would run a second subscription beside the first, and charge for both.
  const buyable = offers.filter(
    ({ plan }) => !entitlement.subscription || plan === 'lifetime',
  );
  return (
    <View style={styles.plans}>
      {failure}
      {isBuying && <SlowShopNotice />}
      {warningsBeforeBuying(entitlement).map(warning => (
        <Text key={warning} tone="muted">
          {warning}
        </Text>
      ))}
      {buyable.map(offer => {
        const title = capitalised(offer.plan);
        const { period, terms } = WORDS[offer.plan];
        return (
          <Touchable
            key={offer.plan}
            label={`${title}, ${offer.price} ${period}. ${terms}`}
            disabled={isBuying}
            onPress={() => dispatch(buy(offer))}
            style={[styles.plan, isBuying && styles.busy]}
          >
            <Fill>
              <Row spread>
                <Text variant="label">{title}</Text>
                <Text variant="label" tone="accent">
                  {offer.price} {period}
                </Text>
              </Row>
              <Text variant="caption" tone="muted">
                {terms}
              </Text>
            </Fill>
            <Icon name="chevron-forward" size={18} tone="accent" />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  waiting: { minHeight: 214, alignItems: 'center', justifyContent: 'center' },
  plans: { gap: GAP },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 10,
    paddingVertical: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  busy: { opacity: 0.5 },
}));
