/** Carries a change in a person's record to every area that keeps a copy of it. */
import type { Context } from './core/context';
import { read, ref } from './core/store';
import { lifecycles } from './lifecycles';

export async function propagateUser(context: Context, userId: string): Promise<void> {
  const user = await read(ref('users', userId));
  if (!user || user.deletedAt) return;
  for (const area of lifecycles()) await area.userChanged?.(context, user);
}

export async function propagatePro(context: Context, proId: string): Promise<void> {
  const [pro, user] = await Promise.all([
    read(ref('proProfiles', proId)),
    read(ref('users', proId)),
  ]);
  if (!pro || !user || user.deletedAt) return;
  for (const area of lifecycles()) await area.proChanged?.(context, pro, user);
}

export async function propagateChild(context: Context, childId: string): Promise<void> {
  const child = await read(ref('children', childId));
  if (!child) return;
  for (const area of lifecycles()) await area.childChanged?.(context, child);
}
