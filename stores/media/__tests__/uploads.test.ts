import AsyncStorage from '@react-native-async-storage/async-storage';
import { deliveryFileLimit, portfolioFileLimit } from '../../../data/media/limits';
import { offlineRefusal, Refusal } from '../../../data/refusal';
import { keepOnlyCopiesOf } from '../../storedCopies';
import {
  countUnfinishedUploads,
  queueUploads,
  retryUpload,
  startUploadQueue,
  useUploadQueue,
} from '../uploads';

const sendUpload = jest.fn();
let stopQueue;

const getQueue = () => useUploadQueue.getState().queue;
const getStatuses = () => getQueue().map(({ status }) => status);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const buildRequest = (id, { bytes = 1, bookingId = null } = {}) => ({
  id,
  bookingId,
  file: { uri: `file:///cache/${id}.mov`, bytes },
});
const addUploads = (...ids) => queueUploads(ids.map((id) => buildRequest(id)));

async function restartQueue(uid = 'priya') {
  await flushPromises();
  stopQueue();
  stopQueue = startUploadQueue(uid, sendUpload);
  await flushPromises();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await keepOnlyCopiesOf('priya');
  sendUpload.mockReset().mockImplementation(() => new Promise(() => {}));
  stopQueue = startUploadQueue('priya', sendUpload);
  await flushPromises();
});

afterEach(() => stopQueue());

test('runs at most three uploads concurrently', () => {
  addUploads('a', 'b', 'c', 'd');
  expect(getStatuses()).toEqual(['uploading', 'uploading', 'uploading', 'waiting']);
});

test('starts a waiting upload when another fails', async () => {
  sendUpload.mockRejectedValueOnce(offlineRefusal());
  addUploads('a', 'b', 'c', 'd');
  await flushPromises();
  expect(getStatuses()).toEqual(['failed', 'uploading', 'uploading', 'uploading']);
});

test('records progress', () => {
  addUploads('a');
  const [, onProgress] = sendUpload.mock.lastCall;
  onProgress(0.4);
  expect(getQueue()).toMatchObject([{ progress: 0.4 }]);
});

test('removes a failed upload once its retry succeeds', async () => {
  sendUpload.mockRejectedValueOnce(offlineRefusal()).mockResolvedValueOnce();
  addUploads('a');
  await flushPromises();
  expect(getQueue()).toMatchObject([{ failure: { retryable: true } }]);
  retryUpload('a');
  await flushPromises();
  expect(getQueue()).toEqual([]);
});

test.each(['unreadable-photo', 'missing-file'])('offers no retry after %s', async (reason) => {
  sendUpload.mockRejectedValueOnce(new Refusal(reason, 'Add it again.'));
  addUploads('a');
  await flushPromises();
  expect(getQueue()).toMatchObject([{ failure: { message: 'Add it again.', retryable: false } }]);
});

test.each([
  ['30 MB', { bookingId: null, bytes: portfolioFileLimit.maxBytes + 1 }],
  ['10 GB', { bookingId: 'gig', bytes: deliveryFileLimit.maxBytes + 1 }],
])('fails a file over the %s limit without sending it', (label, options) => {
  queueUploads([buildRequest('a', options)]);
  expect(getQueue()).toMatchObject([
    { failure: { message: `This file is over the ${label} limit.`, retryable: false } },
  ]);
  expect(sendUpload).not.toHaveBeenCalled();
});

test('sends a 6 GB video to a delivery', () => {
  queueUploads([buildRequest('a', { bookingId: 'gig', bytes: 6e9 })]);
  expect(getStatuses()).toEqual(['uploading']);
});

test('does not count a non-retryable upload as unfinished', () => {
  queueUploads([buildRequest('a'), buildRequest('b', { bytes: portfolioFileLimit.maxBytes + 1 })]);
  expect(countUnfinishedUploads()).toBe(1);
});

describe('after a restart', () => {
  test('restores running and waiting uploads as failed and retryable', async () => {
    addUploads('a', 'b', 'c', 'd');
    await restartQueue();
    expect(getQueue()).toMatchObject(
      ['a', 'b', 'c', 'd'].map((id) => ({ id, status: 'failed', failure: { retryable: true } })),
    );
  });

  test('retries a restored upload with its original request', async () => {
    const request = buildRequest('a', { bookingId: 'gig' });
    queueUploads([request]);
    await restartQueue();
    sendUpload.mockClear();
    retryUpload('a');
    expect(sendUpload.mock.lastCall[0]).toMatchObject(request);
  });

  test('does not restore a finished upload', async () => {
    sendUpload.mockResolvedValueOnce();
    addUploads('a', 'b');
    await restartQueue();
    expect(getQueue()).toMatchObject([{ id: 'b' }]);
  });

  test('keeps an oversized file non-retryable', async () => {
    queueUploads([buildRequest('a', { bytes: portfolioFileLimit.maxBytes + 1 })]);
    await restartQueue();
    expect(getQueue()).toMatchObject([{ failure: { retryable: false } }]);
  });

  test('another user gets an empty queue', async () => {
    addUploads('a');
    await restartQueue('marcus');
    expect(getQueue()).toEqual([]);
  });
});
