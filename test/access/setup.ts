/**
 * The access tests use their own project on the emulators. No trigger fires there and no other
 * test writes there, so the whole database can be compared and restored.
 */
import '../../dev/emulatorEnv';
import { initializeApp } from 'firebase-admin/app';
import { accessProjectId } from './database';

initializeApp({ projectId: accessProjectId });
