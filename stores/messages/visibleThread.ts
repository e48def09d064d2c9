import { create } from 'zustand';

/** The in-app path of the thread on screen. Push messages for that path are not shown. */
export const useVisibleThread = create<{ path: string | null }>(() => ({ path: null }));
