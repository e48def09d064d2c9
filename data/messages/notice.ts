import type { NoticeTopic } from '../account/records';

export const noticeRetentionDays = 90;

export interface Notice {
  id: string;
  userId: string;
  /** Notices about the account itself cannot be muted. */
  topic: NoticeTopic | 'account';
  title: string;
  body: string;
  /** The in-app path that the notice opens, from `pathTo`. */
  path: string;
  /** The users and children whose names the text holds, so that erasing them erases it. */
  aboutIds: string[];
  createdAt: Date;
  readAt: Date | null;
}
