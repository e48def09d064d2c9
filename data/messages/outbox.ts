import type { LocalFile } from '../localFile';
import type { MessagingPermission } from './records';

export interface MessageDraft {
  body: string;
  photo: LocalFile | null;
}

/** A message stored on the device until the server acknowledges it. */
export interface OutboxEntry extends MessageDraft {
  /** The id of the message document, so a resend cannot create a duplicate. */
  id: string;
  conversationId: string;
  /** The conversation's `permission`. A child's entry is dropped when it is revoked. */
  permission: MessagingPermission | null;
  /** Set once `photo` is uploaded. */
  mediaUrl: string | null;
  queuedAt: Date;
  /** The error shown to the user. Null while the entry is pending. */
  errorMessage: string | null;
}
