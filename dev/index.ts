/** The dev entry: the real app, on the emulators, with stand-ins handed in. */
import '../device/polyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { signInPersistence } from '../api/signInPersistence';
import { App } from '../App';
import { device as realDevice, type Device } from '../device';
import type { Services } from '../services';
import { connectToEmulators } from './connectToEmulators';
import { DevSurround } from './panel/DevSurround';
import { calendarStandIns } from './standIns/calendar';
import { discoverStandIns } from './standIns/discover';
import { localMediaStore } from './standIns/mediaStore';
import { messagesStandIns } from './standIns/messages';
import { moneyStandIns } from './standIns/money';

connectToEmulators(signInPersistence);

const services: Services = { mediaStore: localMediaStore, ...messagesStandIns, ...moneyStandIns };

const device: Device = {
  ...realDevice,
  crashReports: { report: (error) => console.error('Crash report:', error) },
  ...calendarStandIns,
  ...discoverStandIns,
};

registerRootComponent(() =>
  createElement(App, { connected: true, services, device, Surround: DevSurround }),
);
