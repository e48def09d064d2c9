/** The upload queue. It outlives screens and is cleared when the signed-in user changes. */
import { create } from 'zustand';
import { fileTooLargeMessage, maxFileBytes } from '../../data/media/limits';
import type { Upload } from '../../data/media/upload';
import { isRefusal, sentenceFor } from '../../data/refusal';
import { useIdentity } from '../identity';

const maxConcurrentUploads = 3;
const nonRetryableReasons = ['invalid-input', 'unreadable-photo'];

interface QueuedUpload extends Upload {
  /** Stores the file and its record. Must be idempotent. */
  send: (onProgress: (progress: number) => void) => Promise<void>;
}

type UploadState = Pick<Upload, 'status' | 'progress' | 'failure'>;

const waitingState: UploadState = { status: 'waiting', progress: 0, failure: null };
const tooLargeState: UploadState = {
  status: 'failed',
  progress: 0,
  failure: { message: fileTooLargeMessage, retryable: false },
};

export const useUploadQueue = create<{ queue: QueuedUpload[] }>(() => ({ queue: [] }));

useIdentity.subscribe((state, previousState) => {
  if (state.identity?.uid !== previousState.identity?.uid) useUploadQueue.setState({ queue: [] });
});

function updateUpload(id: string, changes: Partial<UploadState>): void {
  useUploadQueue.setState(({ queue }) => ({
    queue: queue.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  }));
}

export function discardUpload(id: string): void {
  useUploadQueue.setState(({ queue }) => ({ queue: queue.filter((upload) => upload.id !== id) }));
}

async function runUpload({ id, send }: QueuedUpload): Promise<void> {
  updateUpload(id, { status: 'uploading' });
  try {
    await send((progress) => updateUpload(id, { progress }));
    discardUpload(id);
  } catch (error) {
    const retryable = !nonRetryableReasons.some((reason) => isRefusal(error, reason));
    updateUpload(id, { status: 'failed', failure: { message: sentenceFor(error), retryable } });
  }
  startWaitingUploads();
}

function startWaitingUploads(): void {
  const { queue } = useUploadQueue.getState();
  const activeCount = queue.filter(({ status }) => status === 'uploading').length;
  const waitingUploads = queue.filter(({ status }) => status === 'waiting');
  for (const upload of waitingUploads.slice(0, maxConcurrentUploads - activeCount)) {
    void runUpload(upload);
  }
}

export function queueUpload(upload: Omit<QueuedUpload, keyof UploadState>): void {
  const initialState = upload.file.bytes > maxFileBytes ? tooLargeState : waitingState;
  useUploadQueue.setState(({ queue }) => ({ queue: [...queue, { ...upload, ...initialState }] }));
  startWaitingUploads();
}

export function retryUpload(id: string): void {
  updateUpload(id, waitingState);
  startWaitingUploads();
}
