/** In a browser the app keeps no files: it uses downloads and object URLs. */
export const clearFileCache = (): Promise<void> => Promise.resolve();
