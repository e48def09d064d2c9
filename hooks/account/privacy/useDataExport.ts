import { call } from '../../../api/call';
import type { ChildSummary } from '../../../data/account/privacy/calls';
import { useDevice } from '../../handedIn';

/** Returns a function that shares a JSON export of `child`, or of the account if omitted. */
export function useDataExport() {
  const { files } = useDevice();
  return async (child?: ChildSummary): Promise<void> => {
    const { json } = await call('exportData', { childId: child?.id });
    const name = `pinnie-${child?.firstName.toLowerCase() ?? 'account'}.json`;
    await files.shareText({ name, mimeType: 'application/json' }, json);
  };
}
