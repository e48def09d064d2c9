import { act, renderHook, waitFor } from '@testing-library/react-native';
import { call } from '../../../../api/call';
import { offlineRefusal } from '../../../../data/refusal';
import { keepOnlyCopiesOf, readCopy, writeCopy } from '../../../../stores/storedCopies';
import { getUnsavedMarksKey } from '../../../../stores/teams/unsavedMarks';
import { useAttendanceSheet } from '../useAttendanceSheet';

jest.mock('../../../../api/call', () => ({ call: jest.fn() }));
jest.mock('../../../../api/teams/schedule/attendance', () => ({ watchEventMarks: jest.fn() }));
jest.mock('../../../useLive', () => ({ useLive: () => ({ data: [] }) }));
jest.mock('../../../account/useAccount', () => ({ useAccount: () => ({ user: { id: 'coach' } }) }));

const event = { id: 'game', teamId: 'foxes' };
const backupKey = getUnsavedMarksKey(event);

let sheet;

const getLastSentMarks = () => call.mock.lastCall[1].marks;

const renderSheet = () => renderHook(() => useAttendanceSheet(event, jest.fn())).result;

beforeAll(() => keepOnlyCopiesOf('coach'));

describe('after a failed save', () => {
  beforeEach(async () => {
    call.mockRejectedValueOnce(offlineRefusal());
    sheet = renderSheet();
    await act(() => sheet.current.saveMarks({ robin: 'present' }));
    call.mockClear();
  });

  test('keeps the mark and reports the error', () => {
    expect(sheet.current).toMatchObject({
      marks: { data: { robin: 'present' } },
      hasUnsavedMarks: true,
      saveError: offlineRefusal().message,
    });
  });

  test('stores the mark on the phone', async () => {
    expect(await readCopy('coach', backupKey)).toEqual({ robin: 'present' });
  });

  test('a retry saves the mark', async () => {
    await act(() => sheet.current.retrySave());
    expect(getLastSentMarks()).toEqual([{ playerId: 'robin', mark: 'present' }]);
    expect(sheet.current).toMatchObject({ hasUnsavedMarks: false, saveError: null });
  });

  test('the next save includes the mark', async () => {
    await act(() => sheet.current.saveMarks({ sky: 'absent' }));
    expect(getLastSentMarks()).toEqual([
      { playerId: 'robin', mark: 'present' },
      { playerId: 'sky', mark: 'absent' },
    ]);
  });

  test('a newer mark for the same player replaces it', async () => {
    await act(() => sheet.current.saveMarks({ robin: 'absent' }));
    expect(getLastSentMarks()).toEqual([{ playerId: 'robin', mark: 'absent' }]);
  });
});

describe('after a restart with unsaved marks', () => {
  beforeEach(async () => {
    await writeCopy('coach', backupKey, { robin: 'present', sky: 'present' });
    sheet = renderSheet();
    await waitFor(() => expect(sheet.current.hasUnsavedMarks).toBe(true), { timeout: 30_000 });
  });

  test('a new mark is sent without the restored ones', async () => {
    await act(() => sheet.current.saveMarks({ sky: 'absent' }));
    expect(getLastSentMarks()).toEqual([{ playerId: 'sky', mark: 'absent' }]);
  });

  test('a retry skips a player who was marked again', async () => {
    await act(() => sheet.current.saveMarks({ sky: 'absent' }));
    await act(() => sheet.current.retrySave());
    expect(getLastSentMarks()).toEqual([{ playerId: 'robin', mark: 'present' }]);
  });

  test('a successful retry removes the stored copy', async () => {
    await act(() => sheet.current.retrySave());
    expect(await readCopy('coach', backupKey)).toBeUndefined();
  });
});
