import { maxFileBytes } from '../../../data/media/limits';
import { offlineRefusal, Refusal } from '../../../data/refusal';
import { useIdentity } from '../../identity';
import { queueUpload, retryUpload, useUploadQueue } from '../uploads';

jest.mock('../../../api/account/signIn', () => ({}));

const getQueue = () => useUploadQueue.getState().queue;
const getStatuses = () => getQueue().map(({ status }) => status);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const sendForever = () => new Promise(() => {});
const addUpload = (id, send, bytes = 1) =>
  queueUpload({ id, bookingId: null, file: { bytes }, send });

beforeEach(() => {
  useIdentity.setState({ identity: { uid: 'priya' } });
  useUploadQueue.setState({ queue: [] });
});

test('runs at most three uploads concurrently', () => {
  for (const id of ['a', 'b', 'c', 'd']) addUpload(id, sendForever);
  expect(getStatuses()).toEqual(['uploading', 'uploading', 'uploading', 'waiting']);
});

test('starts a waiting upload when another fails', async () => {
  addUpload('a', () => Promise.reject(offlineRefusal()));
  for (const id of ['b', 'c', 'd']) addUpload(id, sendForever);
  await flushPromises();
  expect(getStatuses()).toEqual(['failed', 'uploading', 'uploading', 'uploading']);
});

test('records progress', () => {
  const send = jest.fn(sendForever);
  addUpload('a', send);
  const [onProgress] = send.mock.lastCall;
  onProgress(0.4);
  expect(getQueue()).toMatchObject([{ progress: 0.4 }]);
});

test('removes a failed upload once its retry succeeds', async () => {
  addUpload('a', jest.fn().mockRejectedValueOnce(offlineRefusal()));
  await flushPromises();
  expect(getQueue()).toMatchObject([{ failure: { retryable: true } }]);
  retryUpload('a');
  await flushPromises();
  expect(getQueue()).toEqual([]);
});

test('does not offer a retry for an unreadable photo', async () => {
  addUpload('a', () => Promise.reject(new Refusal('unreadable-photo', 'Try a JPEG.')));
  await flushPromises();
  expect(getQueue()).toMatchObject([{ failure: { message: 'Try a JPEG.', retryable: false } }]);
});

test('fails an oversized file without sending it', () => {
  const send = jest.fn();
  addUpload('a', send, maxFileBytes + 1);
  expect(getQueue()).toMatchObject([
    { failure: { message: 'This file is over the 30 MB limit.' } },
  ]);
  expect(send).not.toHaveBeenCalled();
});

test('clears the queue on sign-out', () => {
  addUpload('a', sendForever);
  useIdentity.setState({ identity: null });
  expect(getQueue()).toEqual([]);
});
