import type { ComponentType } from 'react';
import type { MapProps } from '../../data/discover/map';

/** react-native-maps does not support browsers. */
export const createMapView = (): ComponentType<MapProps> | null => null;
