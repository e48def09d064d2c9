import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ThemeChoice } from '../data/themeChoice';

interface Preferences {
  theme: ThemeChoice;
  /** A link opened before signing in or up, which waits here until the person is through. */
  pendingPath: string | null;
  /** The account whose calendar this phone keeps in sync. */
  syncedUid: string | null;
}

/** What belongs to this phone rather than to an account. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', pendingPath: null, syncedUid: null }), {
    name: 'pinnie/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
