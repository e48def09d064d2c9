import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SubStatus } from '../../../data/account/records';
import { trialEndFrom } from '../../../domain/account/standing';
import { getTrialDaysLeft } from '../../../domain/money/plan';
import type { SubscriptionService } from '../../../services/SubscriptionService';
import { useIdentity } from '../../../stores/identity';
import { devAction } from '../../devAction';

interface StoredStatus {
  status: SubStatus;
  since: number;
}

const getSignedInUid = () => useIdentity.getState().identity?.uid ?? 'nobody';
const getStorageKey = () => `pinnie-dev/plan/${getSignedInUid()}`;

async function storeStatus(status: SubStatus): Promise<StoredStatus> {
  const entry = { status, since: Date.now() };
  await AsyncStorage.setItem(getStorageKey(), JSON.stringify(entry));
  return entry;
}

/** Keeps the status on the phone, and writes each purchase to the dev ledger. */
export const localSubscriptions: SubscriptionService = {
  async getStatus() {
    const stored = await AsyncStorage.getItem(getStorageKey());
    const { status, since } = stored
      ? (JSON.parse(stored) as StoredStatus)
      : await storeStatus('trial');
    const daysLeft = getTrialDaysLeft(trialEndFrom(new Date(since)), new Date());
    return { status, trialDaysLeft: status === 'trial' ? daysLeft : 0 };
  },
  async subscribe() {
    await devAction('startPlan', getSignedInUid());
    await storeStatus('active');
  },
  async restore() {
    if (await devAction('hasPlan', getSignedInUid())) await storeStatus('active');
  },
  cancel: () => devAction('cancelPlan', getSignedInUid()),
};

/** Sets the signed-in pro's plan in the ledger, on the server and on this phone. */
export async function setPlan(status: SubStatus): Promise<void> {
  await devAction('setPlan', getSignedInUid(), status);
  await storeStatus(status);
}
