import type { Notice } from '../data/messages/notice';

export type PushMessage = Pick<Notice, 'title' | 'body' | 'path'>;

/** Brings the server's notices to this phone. */
export interface PushService {
  /** Starts delivery for a user. Resolves to how to stop it when they sign out. */
  register(userId: string): Promise<() => void>;
  /** Hears what arrives while the app is open. Returns how to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Delivers a sample to this phone. */
  sendTest(): Promise<void>;
}
