import { phoneCalendar } from './calendar/phoneCalendar';
import { startCrashReports } from './crashReports';
import { location } from './discover/location';
import { createMapView } from './discover/mapView';
import { shareLink } from './discover/shareLink';
import { clearFileCache } from './fileCache';
import { files } from './files';
import { mediaLibrary } from './media/library';
import { network } from './network';
import { photos } from './photos';
import { clipboard, otherApps } from './sharing';
import { pickSpreadsheet } from './teams/import/pickSpreadsheet';
import { randomToken } from './tokens';

/** What the phone offers, behind the app's own wrappers. The entry hands it to the app. */
export const device = {
  crashReports: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  MapView: createMapView(),
  clearFileCache,
  clipboard,
  files,
  location,
  mediaLibrary,
  network,
  otherApps,
  phoneCalendar,
  photos,
  pickSpreadsheet,
  randomToken,
  shareLink,
};

export type Device = typeof device;
