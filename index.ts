import './device/polyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { connect } from './api/connection';
import { signInPersistence } from './api/signInPersistence';
import { App } from './App';
import { device } from './device';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

const connected = Boolean(apiKey && projectId);
if (connected) connect({ apiKey, projectId, appId }, signInPersistence);

// Hand in cards, plans, push and media here once each has a vendor (docs/deploying.md).
const services = {};

registerRootComponent(() => createElement(App, { connected, services, device }));
