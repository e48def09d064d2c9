/** The only writer of `subStatus` and `planEndsAt`. */
import { proRoles, type ProProfile } from '../../data/account/records';
import { pathTo } from '../../data/links';
import { available, Refusal } from '../../data/refusal';
import { accessEndsAt, standingOf, subStatusAt } from '../../domain/account/standing';
import { formatPrice } from '../../domain/cents';
import { planPriceCents, trialReminderDays } from '../../domain/money/plan';
import { dayIn, dayMs, later } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import { readPro } from '../account/standing';
import type { Context } from '../core/context';
import { handler } from '../core/handler';
import { sweep } from '../core/job';
import { notify, type NoticeDraft } from '../core/notify';
import { collection, db, ref } from '../core/store';
import { defineStep, stageTask, startTask } from '../core/tasks';
import { propagatePro } from '../propagate';
import type { PaidPlan } from './services';

// Keeps a renewing plan active between the end of its period and the next `renewPlans` run.
const renewalGraceMs = dayMs;

function buildPlanNotice(pro: ProProfile, now: Date): Pick<NoticeDraft, 'title' | 'body'> | null {
  if (standingOf(pro, now) === 'barred' || pro.subStatus === 'active') return null;
  if (pro.subStatus === 'lapsed') {
    return {
      title: pro.planEndsAt ? 'Your plan has ended' : 'Your free trial has ended',
      body: 'Your listings are hidden until you subscribe. Confirmed bookings stay as they are.',
    };
  }
  if (pro.trialEndsAt > later(now, trialReminderDays * dayMs)) return null;
  return {
    title: `Your free trial ends ${formatDay(dayIn(pro.trialEndsAt, pro.timeZone))}`,
    body: `Subscribe for ${formatPrice(planPriceCents)} a month to stay listed and keep taking bookings.`,
  };
}

/** Notifies `proId` of a lapse, or of a trial that ends soon. Idempotent. */
async function notifyPlanStatus(context: Context, proId: string): Promise<void> {
  const pro = await readPro(proId);
  const notice = buildPlanNotice(pro, context.now);
  if (!notice) return;
  await notify(context, [proId], {
    ...notice,
    key: `plan/${pro.subStatus}/${+accessEndsAt(pro)}`,
    topic: 'account',
    path: pathTo('Subscription'),
    aboutIds: [],
  });
}

const notifyPlanStatusStep = defineStep('notifyPlanStatus', notifyPlanStatus);

/** Updates the profile of `proId` from the vendor's plan and `context.now`. Returns that plan. */
export async function syncPlan(context: Context, proId: string): Promise<PaidPlan | null> {
  const { now, services } = context;
  // The vendor is queried inside the transaction, so a stale response cannot overwrite a newer one.
  const { plan, lapseTask } = await db.runTransaction(async (tx) => {
    const stored = await readPro(proId, tx);
    const paid = (await services.plans?.getPlan(proId)) ?? null;
    const paidUntil = paid && later(paid.endsAt, paid.renews ? renewalGraceMs : 0);
    const planEndsAt = services.plans ? paidUntil : stored.planEndsAt;
    const subStatus = subStatusAt({ ...stored, planEndsAt }, now);
    const hasChanged =
      subStatus !== stored.subStatus || planEndsAt?.getTime() !== stored.planEndsAt?.getTime();
    if (hasChanged) tx.update(ref('proProfiles', proId), { planEndsAt, subStatus });
    const steps = hasChanged && subStatus === 'lapsed' ? [notifyPlanStatusStep(proId)] : [];
    return { plan: paid, lapseTask: stageTask(context, tx, steps) };
  });
  if (lapseTask) {
    await propagatePro(context, proId);
    await startTask(context, lapseTask);
  }
  return plan;
}

export const confirmPlan = handler(
  'confirmPlan',
  { roles: proRoles, limit: { perHour: 120 } },
  async (context) => {
    available(context.services.plans, 'Subscribing');
    const plan = await syncPlan(context, context.caller.id);
    if (!plan || plan.endsAt <= context.now) {
      throw new Refusal('no-plan', 'We found no current plan for this account.');
    }
    return { endsAt: plan.endsAt.toISOString(), renews: plan.renews };
  },
);

const createExpirySweep = (
  subStatus: 'trial' | 'active',
  field: keyof ProProfile,
  aheadMs: number,
) =>
  sweep({
    schedule: 'every 60 minutes',
    due: (now) =>
      collection('proProfiles')
        .where('subStatus', '==', subStatus)
        .where(field, '<=', later(now, aheadMs)),
    async settle(context, { id }) {
      await syncPlan(context, id);
      // The reminder needs no task: the profile stays due, so the next run repeats it.
      if (subStatus === 'trial') await notifyPlanStatus(context, id);
    },
  });

/** Reminds a pro in the trial's last days, then lapses it. */
export const endTrials = createExpirySweep('trial', 'trialEndsAt', trialReminderDays * dayMs);

/** Extends a plan that the vendor renewed, and lapses one that it did not. */
export const renewPlans = createExpirySweep('active', 'planEndsAt', renewalGraceMs);
