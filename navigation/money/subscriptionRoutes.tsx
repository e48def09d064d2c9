import { finishOnboarding } from '../../api/account/profile';
import { usePlan } from '../../hooks/money/usePlan';
import { SubscriptionScreen } from '../../screens/money/SubscriptionScreen';

export function SubscriptionRoute() {
  return <SubscriptionScreen {...usePlan()} />;
}

export function FirstSubscriptionRoute() {
  const plan = usePlan();
  return <SubscriptionScreen {...plan} onContinue={() => finishOnboarding(plan.pro.id)} />;
}
