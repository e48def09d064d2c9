/** The signed-in user's persistent upload queue. */
import { create } from 'zustand';
import { deliveryFileLimit, formatSizeError, portfolioFileLimit } from '../../data/media/limits';
import type { Upload, UploadRequest } from '../../data/media/upload';
import { isRefusal, sentenceFor } from '../../data/refusal';
import { readCopy, writeCopy } from '../storedCopies';

const storageKey = 'uploads';
const maxConcurrentUploads = 3;
const nonRetryableReasons = ['invalid-input', 'unreadable-photo', 'missing-file'];

/** Stores the file and its record. Must be idempotent. */
export type SendUpload = (
  request: UploadRequest,
  onProgress: (progress: number) => void,
) => Promise<void>;

interface Session {
  uid: string;
  sendUpload: SendUpload;
}

type UploadState = Omit<Upload, keyof UploadRequest>;

const buildFailedState = (message: string, retryable: boolean): UploadState => ({
  status: 'failed',
  progress: 0,
  failure: { message, retryable },
});

const waitingState: UploadState = { status: 'waiting', progress: 0, failure: null };
const interruptedState = buildFailedState('Pinnie was closed before this finished.', true);

let activeSession: Session | null = null;

export const useUploadQueue = create<{ queue: Upload[] }>(() => ({ queue: [] }));

/** Persists only the requests, so a change of status or progress needs no write. */
function setAndPersistQueue(queue: Upload[]): void {
  if (!activeSession) return;
  useUploadQueue.setState({ queue });
  const requests: UploadRequest[] = queue.map(({ id, bookingId, file }) => ({
    id,
    bookingId,
    file,
  }));
  writeCopy(activeSession.uid, storageKey, requests).catch(console.warn);
}

/** Appends `requests` with `initialState`. A file over its size limit is appended as failed. */
function appendUploads(requests: UploadRequest[], initialState: UploadState): void {
  const uploads = requests.map((request) => {
    const limit = request.bookingId ? deliveryFileLimit : portfolioFileLimit;
    const isTooLarge = request.file.bytes > limit.maxBytes;
    const state = isTooLarge ? buildFailedState(formatSizeError(limit), false) : initialState;
    return { ...request, ...state };
  });
  setAndPersistQueue([...useUploadQueue.getState().queue, ...uploads]);
}

function updateUpload(id: string, changes: Partial<UploadState>): void {
  useUploadQueue.setState(({ queue }) => ({
    queue: queue.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

export function discardUpload(id: string): void {
  setAndPersistQueue(useUploadQueue.getState().queue.filter((upload) => upload.id !== id));
}

async function runUpload({ sendUpload }: Session, upload: Upload): Promise<void> {
  const { id } = upload;
  updateUpload(id, { status: 'uploading' });
  try {
    await sendUpload(upload, (progress) => updateUpload(id, { progress }));
    discardUpload(id);
  } catch (error) {
    const retryable = !nonRetryableReasons.some((reason) => isRefusal(error, reason));
    updateUpload(id, buildFailedState(sentenceFor(error), retryable));
  }
  startWaitingUploads();
}

function startWaitingUploads(): void {
  if (!activeSession) return;
  const { queue } = useUploadQueue.getState();
  const activeCount = queue.filter(({ status }) => status === 'uploading').length;
  const waitingUploads = queue.filter(({ status }) => status === 'waiting');
  for (const upload of waitingUploads.slice(0, maxConcurrentUploads - activeCount)) {
    void runUpload(activeSession, upload);
  }
}

/** Restores the unfinished uploads of `uid` as failed. Returns a function that stops the queue. */
export function startUploadQueue(uid: string, sendUpload: SendUpload): () => void {
  const session: Session = { uid, sendUpload };
  activeSession = session;

  async function restoreUploads() {
    const requests = await readCopy<UploadRequest[]>(uid, storageKey);
    if (requests && session === activeSession) appendUploads(requests, interruptedState);
  }
  restoreUploads().catch(console.warn);

  return () => {
    activeSession = null;
    useUploadQueue.setState({ queue: [] });
  };
}

export function queueUploads(requests: UploadRequest[]): void {
  appendUploads(requests, waitingState);
  startWaitingUploads();
}

export function retryUpload(id: string): void {
  updateUpload(id, waitingState);
  startWaitingUploads();
}

/** Counts the uploads that are waiting, running or retryable. */
export const countUnfinishedUploads = (): number =>
  useUploadQueue.getState().queue.filter(({ failure }) => !failure || failure.retryable).length;
