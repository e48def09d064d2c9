import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendMessage } from '../../../api/messages/messages';
import { offlineRefusal, Refusal } from '../../../data/refusal';
import { useNetwork } from '../../network';
import { keepOnlyCopiesOf } from '../../storedCopies';
import { enqueueMessage, retryMessage, startOutbox, useOutbox } from '../outbox';

jest.mock('../../../api/messages/messages', () => ({ sendMessage: jest.fn() }));
jest.mock('../../../api/network', () => ({}));
jest.mock('../../../api/store', () => {
  let idCount = 0;
  return { newId: () => `id${idCount++}` };
});

const conversation = { id: 'carpool', permission: null };
const photo = { uri: 'file:///photo.jpg' };
const mediaStore = { upload: jest.fn() };

let stopOutbox;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getEntries = () => useOutbox.getState().entries;
const getSentBodies = () => sendMessage.mock.calls.map(([{ body }]) => body);

async function enqueueText(...bodies) {
  for (const body of bodies) await enqueueMessage(conversation, { body, photo: null });
  await flushPromises();
}

async function setOnline(online) {
  useNetwork.setState({ online });
  await flushPromises();
}

async function restartAs(uid) {
  stopOutbox?.();
  await keepOnlyCopiesOf(uid);
  stopOutbox = startOutbox(uid, mediaStore);
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendMessage.mockReset();
  mediaStore.upload.mockReset().mockResolvedValue('https://example.com/photo.jpg');
  await AsyncStorage.clear();
  await restartAs('pat');
  await setOnline(true);
});

test('nothing is sent while offline', async () => {
  await setOnline(false);
  await enqueueText('one');
  expect(getSentBodies()).toEqual([]);
  expect(getEntries()).toMatchObject([{ body: 'one', errorMessage: null }]);
});

test('entries from before a restart are sent first, in order', async () => {
  await setOnline(false);
  await enqueueText('one', 'two');
  await restartAs('pat');
  await enqueueText('three');
  await setOnline(true);
  expect(getSentBodies()).toEqual(['one', 'two', 'three']);
  expect(getEntries()).toEqual([]);
});

test('a send waits for the previous acknowledgement', async () => {
  sendMessage.mockReturnValueOnce(new Promise(() => undefined));
  await enqueueText('one', 'two');
  expect(getSentBodies()).toEqual(['one']);
});

test('a network error is retried with the same message id', async () => {
  sendMessage.mockRejectedValueOnce(offlineRefusal());
  await enqueueText('one');
  await jest.advanceTimersByTimeAsync(5000);
  const [[first], [second]] = sendMessage.mock.calls;
  expect(second.id).toBe(first.id);
});

test('a refused message fails with its text and does not block the next', async () => {
  sendMessage.mockRejectedValueOnce(new Refusal('not-allowed', 'Denied.'));
  await enqueueText('one', 'two');
  expect(getSentBodies()).toEqual(['one', 'two']);
  expect(getEntries()).toMatchObject([{ body: 'one', errorMessage: expect.any(String) }]);
});

test('a rate-limited message keeps its text and shows the wait', async () => {
  sendMessage.mockRejectedValueOnce(new Refusal('rate-limited', 'Try again in 20 minutes.'));
  await enqueueText('one');
  expect(getEntries()).toMatchObject([{ body: 'one', errorMessage: 'Try again in 20 minutes.' }]);
});

test('a failed upload is sent after a retry', async () => {
  mediaStore.upload.mockRejectedValueOnce(new Error('Upload failed.'));
  await enqueueMessage(conversation, { body: '', photo });
  await flushPromises();
  expect(sendMessage).not.toHaveBeenCalled();
  await retryMessage(getEntries()[0].id);
  await flushPromises();
  expect(sendMessage.mock.calls).toMatchObject([[{ mediaUrl: 'https://example.com/photo.jpg' }]]);
});

test('an upload that finishes after an account switch sends nothing', async () => {
  let finishUpload;
  mediaStore.upload.mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  await enqueueMessage(conversation, { body: 'one', photo });
  await flushPromises();
  await restartAs('robin');
  finishUpload('https://example.com/photo.jpg');
  await flushPromises();
  expect(sendMessage).not.toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
