/** What the phone keeps for the signed-in account, and for nobody else. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse, stringify } from 'devalue';

const root = 'pinnie/account/';

let owner: string | null = null;

const getAccountPrefix = (uid: string) => `${root}${uid}/`;

async function removeWhere(shouldRemove: (storageKey: string) => boolean) {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(shouldRemove));
}

/** Called whenever the account changes, however it came to: signing out, revocation, deletion. */
export function keepOnlyCopiesOf(uid: string | null): Promise<void> {
  owner = uid;
  return removeWhere(
    (key) => key.startsWith(root) && !(owner && key.startsWith(getAccountPrefix(owner))),
  );
}

export async function readCopy<Data>(uid: string, key: string): Promise<Data | undefined> {
  const stored = await AsyncStorage.getItem(getAccountPrefix(uid) + key);
  return stored === null ? undefined : (parse(stored) as Data);
}

export async function writeCopy(uid: string, key: string, data: unknown): Promise<void> {
  // A listener's last answer can arrive just after its account signed out.
  if (uid === owner) await AsyncStorage.setItem(getAccountPrefix(uid) + key, stringify(data));
}

export const removeCopy = (uid: string, key: string): Promise<void> =>
  AsyncStorage.removeItem(getAccountPrefix(uid) + key);

/** Removes the copies whose key starts with `keyPrefix`, except those under `retainedPrefix`. */
export function removeCopiesUnder(
  uid: string,
  keyPrefix: string,
  retainedPrefix?: string,
): Promise<void> {
  const isUnder = (key: string, prefix: string) => key.startsWith(getAccountPrefix(uid) + prefix);
  const isRetained = (key: string) => retainedPrefix !== undefined && isUnder(key, retainedPrefix);
  return removeWhere((key) => isUnder(key, keyPrefix) && !isRetained(key));
}

/** Returns the keys of the copies of `uid` that start with `keyPrefix`. */
export async function listCopyKeys(uid: string, keyPrefix: string): Promise<string[]> {
  const accountPrefix = getAccountPrefix(uid);
  return (await AsyncStorage.getAllKeys())
    .filter((storageKey) => storageKey.startsWith(accountPrefix + keyPrefix))
    .map((storageKey) => storageKey.slice(accountPrefix.length));
}
