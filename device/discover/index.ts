import { location } from './location';
import { createMapView } from './mapView';
import { shareLink } from './shareLink';

export const discoverDevice = { location, MapView: createMapView(), shareLink };
