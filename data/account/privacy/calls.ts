import { z } from 'zod';
import { replies, takes } from '../../callSpec';
import type { Child } from '../../family/records';
import { id } from '../../fields';
import { newPassword, signInForm } from '../profileFields';

export const reauthenticationForm = signInForm.pick({ password: true });
export const passwordChangeForm = reauthenticationForm.extend({ newPassword });

export type PasswordChange = z.output<typeof passwordChangeForm>;

/** An invoice that must be settled or voided before the account can be deleted. */
export interface DeletionBlocker {
  invoiceId: string;
  title: string;
  remedy: string;
}

export type ChildSummary = Pick<Child, 'id' | 'firstName'>;

const emptyInput = z.object({}).nullish();

export const privacyCalls = {
  /** Exports `childId`, or if it is omitted, the caller and every child they manage. */
  exportData: replies<{ json: string }>().takes(z.object({ childId: id.optional() })),
  listManagedChildren: replies<ChildSummary[]>().takes(emptyInput),
  eraseChild: takes(z.object({ childId: id })),
  listDeletionBlockers: replies<DeletionBlocker[]>().takes(emptyInput),
  deleteAccount: takes(emptyInput),
};
