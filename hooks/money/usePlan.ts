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

/** A plan that only the phone knows of may be an interrupted purchase, so the server is asked. */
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

  const confirmed = (change: () => Promise<void>) => async () => {
    requireOnline();
    await change();
    await call('confirmPlan', {});
  };

  return {
    pro,
    now,
    term: term.data ?? null,
    actions: subscriptions && {
      subscribe: confirmed(() => subscriptions.subscribe()),
      restore: confirmed(() => subscriptions.restore()),
      cancel: confirmed(() => subscriptions.cancel()),
    },
  };
}
