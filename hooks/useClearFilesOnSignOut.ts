import { useEffect } from 'react';
import { useIdentity } from '../stores/identity';
import { useDevice } from './handedIn';

/** Deletes the previous account's cached photos and exports whenever nobody is signed in. */
export function useClearFilesOnSignOut(): void {
  const { clearFileCache, crashReports } = useDevice();
  const isSignedOut = useIdentity((state) => state.identity === null);
  useEffect(() => {
    if (isSignedOut) clearFileCache().catch(crashReports.report);
  }, [isSignedOut, clearFileCache, crashReports]);
}
