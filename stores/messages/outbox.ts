/** A persistent FIFO queue of the signed-in user's unsent messages. */
import { create } from 'zustand';
import { sendMessage } from '../../api/messages/messages';
import { newId } from '../../api/store';
import type { LocalFile } from '../../data/localFile';
import { getMessagePhotoPath } from '../../data/messages/ids';
import type { MessageDraft, OutboxEntry } from '../../data/messages/outbox';
import type { Conversation } from '../../data/messages/records';
import { available, isRefusal, sentenceFor } from '../../data/refusal';
import type { MediaStore } from '../../services/MediaStore';
import { useNetwork } from '../network';
import { readCopy, writeCopy } from '../storedCopies';

const storageKey = 'outbox';
const retryDelayMs = 5000;

interface Session {
  uid: string;
  mediaStore: MediaStore | undefined;
  /** Resolves once the stored entries are in `useOutbox`. */
  restored: Promise<void>;
  isSending: boolean;
}

let activeSession: Session | null = null;

export const useOutbox = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

/** Applies `update` and persists the result. Does nothing once `session` has ended. */
async function updateEntries(session: Session, update: (entries: OutboxEntry[]) => OutboxEntry[]) {
  await session.restored;
  if (session !== activeSession) return;
  const entries = update(useOutbox.getState().entries);
  useOutbox.setState({ entries });
  // If storage is full, the entries are still sent from memory.
  await writeCopy(session.uid, storageKey, entries).catch(console.warn);
}

const patchEntry = (session: Session, id: string, patch: Partial<OutboxEntry>) =>
  updateEntries(session, (entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, ...patch } : entry)),
  );

async function uploadPhoto(session: Session, id: string, photo: LocalFile) {
  try {
    const mediaStore = available(session.mediaStore, 'Sending photos');
    const mediaUrl = await mediaStore.upload(photo, getMessagePhotoPath(session.uid, id));
    await patchEntry(session, id, { mediaUrl });
  } catch {
    // An upload interrupted by going offline stays pending and restarts on reconnect.
    if (!useNetwork.getState().online) return;
    await patchEntry(session, id, { errorMessage: 'The photo could not be uploaded.' });
  }
}

function describeSendError(error: unknown): string {
  if (isRefusal(error, 'rate-limited')) return sentenceFor(error);
  if (isRefusal(error, 'not-allowed')) return 'You can’t send to this conversation right now.';
  return 'This could not be sent.';
}

async function sendEntry(session: Session, { id, conversationId, body, mediaUrl }: OutboxEntry) {
  try {
    await sendMessage({ id, conversationId, body, mediaUrl, senderId: session.uid });
    await updateEntries(session, (entries) => entries.filter((entry) => entry.id !== id));
  } catch (error) {
    if (isRefusal(error, 'offline')) {
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      return;
    }
    await patchEntry(session, id, { errorMessage: describeSendError(error) });
  }
}

/** Sends the pending entries one at a time, so that the server timestamps keep their order. */
async function flushOutbox(session: Session) {
  if (session.isSending) return;
  session.isSending = true;
  await session.restored;
  while (session === activeSession && useNetwork.getState().online) {
    const entry = useOutbox.getState().entries.find(({ errorMessage }) => errorMessage === null);
    if (!entry) break;
    if (entry.photo && !entry.mediaUrl) await uploadPhoto(session, entry.id, entry.photo);
    else await sendEntry(session, entry);
  }
  session.isSending = false;
}

async function updateAndFlush(update: (entries: OutboxEntry[]) => OutboxEntry[]) {
  const session = activeSession;
  if (!session) throw new Error('startOutbox() must be called before the outbox is modified.');
  await updateEntries(session, update);
  void flushOutbox(session);
}

/** Restores the entries of `uid` and sends them whenever online. Returns a function that stops it. */
export function startOutbox(uid: string, mediaStore: MediaStore | undefined): () => void {
  async function restoreEntries() {
    const entries = await readCopy<OutboxEntry[]>(uid, storageKey);
    if (entries && session === activeSession) useOutbox.setState({ entries });
  }
  const restored = restoreEntries().catch(console.warn);
  const session: Session = { uid, mediaStore, restored, isSending: false };
  activeSession = session;
  void flushOutbox(session);
  const unsubscribe = useNetwork.subscribe(() => void flushOutbox(session));
  return () => {
    unsubscribe();
    activeSession = null;
    useOutbox.setState({ entries: [] });
  };
}

export function enqueueMessage(
  { id: conversationId, permission }: Pick<Conversation, 'id' | 'permission'>,
  { body, photo }: MessageDraft,
): Promise<void> {
  const entry: OutboxEntry = {
    id: newId(),
    conversationId,
    permission,
    body: body.trim(),
    photo,
    mediaUrl: null,
    queuedAt: new Date(),
    errorMessage: null,
  };
  return updateAndFlush((entries) => [...entries, entry]);
}

/** Returns the failed entry `id` to the pending state. */
export const retryMessage = (id: string): Promise<void> =>
  updateAndFlush((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, errorMessage: null } : entry)),
  );

export const discardMessages = (predicate: (entry: OutboxEntry) => boolean): Promise<void> =>
  updateAndFlush((entries) => entries.filter((entry) => !predicate(entry)));
