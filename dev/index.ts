/** The dev entry: the real app, on the emulators, with stand-ins handed in. */
import '../device/polyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { signInPersistence } from '../api/signInPersistence';
import { App } from '../App';
import { device as realDevice, type Device } from '../device';
import type { Services } from '../services';
import { connectToEmulators } from './connectToEmulators';
import { DevSurround } from './panel/DevSurround';
import { browserCalendar } from './standIns/calendar/browserCalendar';
import { KeylessMap } from './standIns/discover/KeylessMap';
import { localMediaStore } from './standIns/mediaStore';
import { listenerPush } from './standIns/messages/push';
import { localCardPayments } from './standIns/money/cardPayments';
import { localSubscriptions } from './standIns/money/subscriptions';

connectToEmulators(signInPersistence);

const services: Services = {
  cardPayments: localCardPayments,
  mediaStore: localMediaStore,
  push: listenerPush,
  subscriptions: localSubscriptions,
};

// A phone keeps its real calendar and map.
const browserStandIns: Partial<Device> = {
  phoneCalendar: browserCalendar.phoneCalendar,
  MapView: KeylessMap,
};

const device: Device = {
  ...realDevice,
  crashReports: { report: (error) => console.error('Crash report:', error) },
  ...(Platform.OS === 'web' ? browserStandIns : {}),
};

registerRootComponent(() =>
  createElement(App, { connected: true, services, device, Surround: DevSurround }),
);
