import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHeader, Screen } from '../../components/layout/Screen';
import { Text } from '../../components/look/Text';
import { paywallClosed } from '../../redux/entitlement/shopSlice';
import { askShop } from '../../redux/entitlement/shopThunks';
import { useAppDispatch, useAppSelector } from '../../redux/app/hooks';
import { Benefits } from './Benefits';
import { Plans } from './Plans';
import { PolicyLinks } from '../shared/premium/PolicyLinks';
import { RestoreButton } from '../shared/premium/RestoreButton';
import { ShopLabel } from './ShopLabel';
import { PendingNotice } from '../shared/premium/ShopNotices';
import { RENEWAL_TERMS } from './policies';

/**
 * Goes back once the learner holds a plan that they did not come with, or that has lapsed since.
 * @param {() => void} goBack
 */
function useReturnWhenBought(goBack) {
  const plan = useAppSelector(
    ({ entitlement }) => entitlement.active && entitlement.plan,
  );
  const [oldPlan, setOldPlan] = useState(plan);
  if (oldPlan && !plan) {
    setOldPlan(false);
  }
  const shouldReturn = useIsFocused() && plan && plan !== oldPlan;
  useEffect(() => {
    if (shouldReturn) {
      goBack();
    }
  }, [shouldReturn, goBack]);
}

/** @param {import('../../navigation/routes').ScreenProps<'Paywall'>} props */
export function PaywallScreen({ navigation }) {
  const dispatch = useAppDispatch();
  useReturnWhenBought(navigation.goBack);
  useEffect(() => {
    dispatch(askShop());
    return () => {
      dispatch(paywallClosed());
    };
  }, [dispatch]);

  return (
    <Screen header={<BackHeader title="Premium" onBack={navigation.goBack} />}>
      <Benefits />
      <ShopLabel />
      <PendingNotice />
      <Plans />
      <Text variant="caption" tone="muted">
        {RENEWAL_TERMS}
      </Text>
      <RestoreButton />
      <PolicyLinks
        onOpen={policy => navigation.navigate('Policy', { policy })}
      />
    </Screen>
  );
}
