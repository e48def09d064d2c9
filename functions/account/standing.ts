/** The server's gates on a pro's standing. The rule itself is in domain/account/standing. */
import type { Transaction } from 'firebase-admin/firestore';
import type { ProProfile } from '../../data/account/records';
import { Refusal } from '../../data/refusal';
import { standingExplanations, standingOf } from '../../domain/account/standing';
import type { CallContext, Context } from '../core/context';
import { notFound, read, ref } from '../core/store';

export async function readPro(proId: string, tx?: Transaction): Promise<ProProfile> {
  const pro = await read(ref('proProfiles', proId), tx);
  if (!pro) throw notFound('pro');
  return pro;
}

/** For a pro reaching out to families: messaging, accepting, inviting, invoicing. */
export async function requireGoodStanding({
  caller,
  callerProfile,
  now,
}: CallContext): Promise<ProProfile> {
  const pro = callerProfile ?? (await readPro(caller.id));
  const standing = standingOf(pro, now);
  if (standing !== 'good') throw new Refusal(`pro-${standing}`, standingExplanations[standing]);
  return pro;
}

/** For what a lapsed or unverified pro may still do: read, cancel, settle, void. */
export async function requireNotBarred({
  caller,
  callerProfile,
  now,
}: CallContext): Promise<ProProfile> {
  const pro = callerProfile ?? (await readPro(caller.id));
  if (standingOf(pro, now) === 'barred')
    throw new Refusal('pro-barred', standingExplanations.barred);
  return pro;
}

/** For a family reaching a pro. It does not say why the pro is closed. */
export async function requireOpenPro({ now }: Context, proId: string): Promise<ProProfile> {
  const pro = await readPro(proId);
  if (standingOf(pro, now) !== 'good') {
    throw new Refusal('pro-unavailable', 'This pro isn’t taking requests or messages right now.');
  }
  return pro;
}
