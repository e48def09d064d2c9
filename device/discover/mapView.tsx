import Constants, { ExecutionEnvironment } from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapProps } from '../../data/discover/map';
import { NativeMap } from './NativeMap';

/**
 * Returns the map component for this build. The config plugin links Google Maps on iOS only when
 * it has a key, so iOS otherwise uses Apple Maps. Android's SDK crashes without a key, so there
 * the result is null. Expo Go ignores the plugin and has each platform's default map.
 */
export function createMapView(): ComponentType<MapProps> | null {
  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const hasMapsKey = !isExpoGo && Constants.expoConfig?.extra?.hasMapsKey === true;
  if (Platform.OS === 'android' && !hasMapsKey && !isExpoGo) return null;
  return function MapView(props: MapProps) {
    return <NativeMap {...props} provider={hasMapsKey ? PROVIDER_GOOGLE : PROVIDER_DEFAULT} />;
  };
}
