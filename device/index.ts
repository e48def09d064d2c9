import { calendarDevice } from './calendar';
import { startCrashReports } from './crashReports';
import { discoverDevice } from './discover';
import { files } from './files';
import { mediaDevice } from './media';
import { network } from './network';
import { photos } from './photos';
import { clipboard, otherApps } from './sharing';
import { importDevice } from './teams/import';
import { randomToken } from './tokens';

/** What the phone offers, behind the app's own wrappers. The entry hands it to the app. */
export const device = {
  crashReports: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
  clipboard,
  files,
  network,
  otherApps,
  photos,
  randomToken,
  ...calendarDevice,
  ...discoverDevice,
  ...importDevice,
  ...mediaDevice,
};

export type Device = typeof device;
