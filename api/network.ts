import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { offlineRefusal } from '../data/refusal';
import { connection } from './connection';

let reachable = true;

/** Told of the change, Firestore reconnects at once instead of waiting out its backoff. */
export async function setReachable(online: boolean): Promise<void> {
  if (online === reachable) return;
  reachable = online;
  await (online ? enableNetwork : disableNetwork)(connection().db);
}

export function requireOnline(): void {
  if (!reachable) throw offlineRefusal();
}
