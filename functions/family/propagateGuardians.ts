import { defineStep } from '../core/tasks';
import { propagateChild } from '../propagate';

/** Copies a child's `guardianIds` to their records. The copies decide access, so do not defer it. */
export const propagateGuardiansStep = defineStep('propagateGuardians', (context, childId: string) =>
  propagateChild(context, childId),
);
