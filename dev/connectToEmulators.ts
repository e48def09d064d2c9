import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connect } from '../api/connection';
import { authUrl, host, ports, projectId } from './project';

export function connectToEmulators(persistence: Persistence): void {
  const { auth, db, functions } = connect({ projectId, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
