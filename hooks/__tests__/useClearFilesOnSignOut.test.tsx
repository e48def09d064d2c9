import { act, renderHook } from '@testing-library/react-native';
import { useIdentity } from '../../stores/identity';
import { DeviceContext } from '../handedIn';
import { useClearFilesOnSignOut } from '../useClearFilesOnSignOut';

jest.mock('../../api/account/signIn', () => ({}));

const device = { clearFileCache: jest.fn(), crashReports: { report: jest.fn() } };

const setIdentity = (identity) => act(() => useIdentity.setState({ identity }));

beforeEach(() => {
  device.clearFileCache.mockReset().mockResolvedValue();
  useIdentity.setState({ identity: undefined });
  renderHook(useClearFilesOnSignOut, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  setIdentity({ uid: 'pat', email: 'pat@example.com' });
});

test('a cold start keeps the files, which queued photos need', () => {
  expect(device.clearFileCache).not.toHaveBeenCalled();
});

test('signing out deletes the files', () => {
  setIdentity(null);
  expect(device.clearFileCache).toHaveBeenCalledTimes(1);
});
