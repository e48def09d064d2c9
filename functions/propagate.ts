/** Carries a change in a person's record to every area that keeps a copy of it. */
import { attemptEach } from './core/attemptEach';
import type { Context } from './core/context';
import { repeatWhileChanged } from './core/repeatWhileChanged';
import { read, ref } from './core/store';
import { disableDeferral } from './core/tasks';
import { lifecycles } from './lifecycles';

export function propagateUser(context: Context, userId: string): Promise<void> {
  return repeatWhileChanged(async (readSource) => {
    const user = await readSource(ref('users', userId));
    if (!user || user.deletedAt) return;
    await attemptEach(lifecycles(), (area) => area.userChanged?.(disableDeferral(context), user));
  });
}

export function propagatePro(context: Context, proId: string): Promise<void> {
  return repeatWhileChanged(async (readSource) => {
    const [pro, user] = await Promise.all([
      readSource(ref('proProfiles', proId)),
      read(ref('users', proId)),
    ]);
    if (!pro || !user || user.deletedAt) return;
    await attemptEach(lifecycles(), (area) =>
      area.proChanged?.(disableDeferral(context), pro, user),
    );
  });
}

export function propagateChild(context: Context, childId: string): Promise<void> {
  return repeatWhileChanged(async (readSource) => {
    const child = await readSource(ref('children', childId));
    if (!child) return;
    await attemptEach(lifecycles(), (area) => area.childChanged?.(disableDeferral(context), child));
  });
}
