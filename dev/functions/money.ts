/** The dev ledger: what the card and plan stand-ins approved, for the server's stand-ins to check. */
import { GrpcStatus } from 'firebase-admin/firestore';
import type { SubStatus } from '../../data/account/records';
import { trialEndFrom } from '../../domain/account/standing';
import { dayMs, later } from '../../domain/time';
import { digest } from '../../functions/core/digest';
import { db, failedWith, newId, read, ref } from '../../functions/core/store';
import { syncPlan } from '../../functions/money/plans';
import type { CardRecords, PlanRecords } from '../../functions/money/services';
import type { Charge } from '../../services/CardPayments';

const periodMs = 30 * dayMs;

const payments = db.collection('devCardPayments');
const getCheckRef = (cardCheckId: string) =>
  db.collection('devCardChecks').doc(digest(cardCheckId));
const getPlanRef = (proId: string) => db.collection('devPlans').doc(proId);

const cards: CardRecords = {
  async listPayments(invoiceId) {
    const { docs } = await payments.where('invoiceId', '==', invoiceId).get();
    return docs.map((payment) => ({
      id: payment.id,
      amountCents: payment.get('amountCents') as number,
    }));
  },
  getCheckedUserId: async (cardCheckId) =>
    ((await getCheckRef(cardCheckId).get()).get('userId') as string | undefined) ?? null,
};

const plans: PlanRecords = {
  /** A plan renews by itself every 30 days until it is cancelled. */
  async getPlan(proId) {
    const entry = (await getPlanRef(proId).get()).data();
    if (!entry) return null;
    const { startedAt, cancelledAt } = entry as { startedAt: number; cancelledAt: number | null };
    const periods = Math.floor(((cancelledAt ?? Date.now()) - startedAt) / periodMs) + 1;
    return { endsAt: new Date(startedAt + periods * periodMs), renews: cancelledAt === null };
  },
};

export const moneyServerStandIns = { cards, plans };

async function approveCharge(charge: Charge): Promise<string> {
  const id = `pay_${digest(`${charge.invoiceId}/${charge.amountCents}`).slice(0, 20)}`;
  try {
    await payments.doc(id).create(charge);
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
  return id;
}

async function approveCardCheck(userId: string): Promise<string> {
  const id = `check_${newId()}`;
  await getCheckRef(id).create({ userId });
  return id;
}

async function hasPlan(proId: string): Promise<boolean> {
  const plan = await plans.getPlan(proId);
  return plan !== null && plan.endsAt > new Date();
}

async function startPlan(proId: string): Promise<void> {
  const start = (await hasPlan(proId)) ? {} : { startedAt: Date.now() };
  await getPlanRef(proId).set({ ...start, cancelledAt: null }, { merge: true });
}

async function cancelPlan(proId: string): Promise<void> {
  const plan = await plans.getPlan(proId);
  if (plan?.renews) await getPlanRef(proId).update({ cancelledAt: Date.now() });
}

/** `lapsed` is a trial that ended yesterday, with no plan. */
async function setPlan(proId: string, status: SubStatus): Promise<void> {
  const now = new Date();
  const profile = ref('proProfiles', proId);
  if (!(await read(profile))) throw new Error('Sign in as a coach, trainer or media pro first.');
  if (status === 'active') await startPlan(proId);
  else {
    await getPlanRef(proId).delete();
    const trialEndsAt = status === 'trial' ? trialEndFrom(now) : later(now, -dayMs);
    await profile.update({ trialEndsAt });
  }
  await syncPlan({ now, services: moneyServerStandIns }, proId);
}

export const moneyDevActions = {
  approveCharge,
  approveCardCheck,
  hasPlan,
  startPlan,
  cancelPlan,
  setPlan,
};
