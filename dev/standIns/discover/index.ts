import { Platform } from 'react-native';
import type { Device } from '../../../device';
import { KeylessMap } from './KeylessMap';

/** Phones keep the real map. */
export const discoverStandIns: Partial<Device> =
  Platform.OS === 'web' ? { MapView: KeylessMap } : {};
