import { call } from '../../api/call';
import { requireOnline } from '../../api/network';
import { fetched } from '../../api/source';
import type { SubStatus } from '../../data/account/records';
import type { PlanTerm } from '../../data/money/calls';
import { isRefusal } from '../../data/refusal';
import { subStatusAt } from '../../domain/account/standing';
import type { SubscriptionService } from '../../services/SubscriptionService';
import { usePro } from '../account/useAccount';
import { useServices } from '../handedIn';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

/** A plan that is active only on the device may be an interrupted purchase, so it is confirmed too. */
async function fetchPlanTerm(service: SubscriptionService, status: SubStatus) {
  if (status !== 'active' && (await service.getStatus()).status !== 'active') return null;
  return call('confirmPlan', {}).catch((error: unknown) =>
    isRefusal(error, 'no-plan') ? null : Promise.reject(error),
  );
}

/** The plan as the server has it. There are no `actions` without a subscription service. */
export function usePlan() {
  const { pro } = usePro();
  const { subscriptions } = useServices();
  const now = useNow();
  const status = subStatusAt(pro, now);
  const termKey = `plan/${status}/${pro.planEndsAt?.getTime()}`;
  const term = useLive<PlanTerm | null>(
    subscriptions ? fetched(termKey, () => fetchPlanTerm(subscriptions, status)) : null,
  );

  const withConfirmation = (change: () => Promise<void>) => async () => {
    requireOnline();
    await change();
    await call('confirmPlan', {});
  };

  return {
    pro,
    now,
    term: term.data ?? null,
    actions: subscriptions && {
      subscribe: withConfirmation(() => subscriptions.subscribe()),
      restore: withConfirmation(() => subscriptions.restore()),
      cancel: withConfirmation(() => subscriptions.cancel()),
    },
  };
}
