import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The React Native build exports this, but the package's public types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const signInPersistence: Persistence = getReactNativePersistence(AsyncStorage);
