import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Disc } from '../../components/look/Disc';
import { Heading } from '../../components/look/Heading';
import { Problem } from '../../components/feedback/Problem';
import { Fill, Row } from '../../components/layout/Row';
import { Text } from '../../components/look/Text';
import { hasLifetime } from '../../redux/entitlement/entitlementSlice';
import { manageSubscription } from '../../redux/entitlement/shopThunks';
import { useAppSelector } from '../../redux/app/hooks';
import { longDate } from '../words/dates';
import { RestoreButton } from '../shared/premium/RestoreButton';
import { PendingNotice } from '../shared/premium/ShopNotices';
import { FREE_LESSONS, allOf } from '../shared/premium/premiumCounts';
import { useErrand } from '../shared/premium/useErrand';

/** @param {import('../../redux/entitlement/entitlementSlice').Entitlement} entitlement */
function describe({ plan, active, subscription, expiresAt }) {
  if (!active) {
    return plan === 'none'
      ? `All ${allOf('interval')}, their ${FREE_LESSONS} lessons and Learn. Premium adds chords, scales, progressions, hearing and singing in a key, rhythm and Insights.`
      : `Your ${plan} plan has ended. Your history stays.`;
  }
  if (plan === 'lifetime') {
    return subscription
      ? `You also have the ${subscription} subscription. Cancel it to stop its payments.`
      : 'Everything is yours for good.';
  }
  return expiresAt
    ? `Renews or ends on ${longDate(expiresAt)}.`
    : 'Renews unless you cancel.';
}

/** @param {{onSeePlans: () => void}} props */
export function PlanCard({ onSeePlans }) {
  const entitlement = useAppSelector(state => state.entitlement);
  const managing = useErrand(manageSubscription);
  const { plan, active, subscription } = entitlement;

  return (
    <Card>
      <Row>
        <Disc
          icon="star"
          fill={active ? 'accent' : 'line'}
          tone={active ? 'onFill' : 'muted'}
        />
        <Fill>
          <Heading>{active ? `Premium, ${plan}` : 'Free plan'}</Heading>
          <Text variant="caption" tone="muted">
            {describe(entitlement)}
          </Text>
        </Fill>
      </Row>
      <PendingNotice />
      {!hasLifetime(entitlement) && (
        <Button title="See plans" filled={!active} onPress={onSeePlans} />
      )}
      {subscription && (
        <Button title="Manage subscription" onPress={managing.start} />
      )}
      <Problem>
        {managing.outcome === 'unavailable' &&
          'The store did not open. Your subscriptions are also in the store’s own app.'}
      </Problem>
      <RestoreButton />
    </Card>
  );
}
