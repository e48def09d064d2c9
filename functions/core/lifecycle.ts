import type { ProProfile, User } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import type { Context } from './context';

/** Sections of a personal-data export, by heading. */
export type ExportSections = Record<string, unknown>;

/**
 * How an area keeps its records in step with the people they concern. Each hook is given the
 * current record, and must be safe to repeat.
 */
export interface Lifecycle {
  /** A user's name, photo, ZIP or suspension changed. */
  userChanged?(context: Context, user: User): Promise<void>;
  /** A pro's profile was created or changed, their standing included. */
  proChanged?(context: Context, pro: ProProfile, user: User): Promise<void>;
  /** A child's name, guardians, owning parent, login or permissions changed. */
  childChanged?(context: Context, child: Child): Promise<void>;
  /**
   * Removes or anonymizes what the area holds of a child, whose record is already deleted. Only
   * this hook may remove the child's id from a record. It runs again later, with an empty name.
   */
  eraseChild?(context: Context, child: Child): Promise<void>;
  /** The same for an adult, after their children were erased or passed on. The second run finds no user. */
  eraseUser?(context: Context, user: User): Promise<void>;
  exportChild?(child: Child): Promise<ExportSections>;
  exportUser?(user: User): Promise<ExportSections>;
}
