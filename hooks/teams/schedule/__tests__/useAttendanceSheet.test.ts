import { act, renderHook } from '@testing-library/react-native';
import { call } from '../../../../api/call';
import { offlineRefusal } from '../../../../data/refusal';
import { useAttendanceSheet } from '../useAttendanceSheet';

jest.mock('../../../../api/call', () => ({ call: jest.fn() }));
jest.mock('../../../../api/teams/schedule/attendance', () => ({ watchEventMarks: jest.fn() }));
jest.mock('../../../useLive', () => ({ useLive: () => ({ data: [] }) }));

let sheet;

const getLastSentMarks = () => call.mock.lastCall[1].marks;

describe('after a failed save', () => {
  beforeEach(async () => {
    call.mockRejectedValueOnce(offlineRefusal());
    sheet = renderHook(() => useAttendanceSheet({ id: 'game' }, jest.fn())).result;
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
