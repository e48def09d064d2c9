import { setDoc } from 'firebase/firestore';
import { Refusal } from '../../../data/refusal';
import { later, minuteMs } from '../../../domain/time';
import { fetchOne } from '../../store';
import { sendMessage } from '../messages';

jest.mock('firebase/firestore', () => ({ setDoc: jest.fn(), serverTimestamp: jest.fn() }));
jest.mock('../../network', () => ({ requireOnline: jest.fn() }));
jest.mock('../../source', () => ({}));
jest.mock('../../store', () => ({ record: (path) => path, fetchOne: jest.fn() }));

function sendDeniedMessage(sender) {
  setDoc.mockRejectedValue(new Refusal('not-allowed', 'Denied.'));
  fetchOne.mockImplementation(async (path) => (path === 'users' ? sender : null));
  return sendMessage({ id: 'one', conversationId: 'carpool', senderId: 'pat', body: 'Hello' });
}

test('a paused sender is told how long to wait', async () => {
  const messagingPausedUntil = later(new Date(), 20 * minuteMs);
  await expect(sendDeniedMessage({ messagingPausedUntil })).rejects.toMatchObject({
    reason: 'rate-limited',
    message: 'That’s too many for now. Try again in 20 minutes.',
  });
});

test('an expired pause does not explain a denial', () =>
  expect(sendDeniedMessage({ messagingPausedUntil: new Date(0) })).rejects.toMatchObject({
    reason: 'not-allowed',
  }));
