import { createContext } from 'react';
import { BackHandler, Platform } from 'react-native';

interface EnclosingSheet {
  /** While true, closing the sheet needs confirmation. */
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

/** Null outside a Sheet. */
export const EnclosingSheetContext = createContext<EnclosingSheet | null>(null);

/** Android's Back calls only the newest listener. Returns a function that removes `listener`. */
export type AddBackListener = (listener: () => void) => () => void;

const addHardwareBackListener: AddBackListener = (listener) => {
  if (Platform.OS !== 'android') return () => {};
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};

/** A Modal that hosts sheets must override this, because BackHandler emits nothing inside it. */
export const BackListenerContext = createContext(addHardwareBackListener);
