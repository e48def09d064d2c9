import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Connection {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

let current: Connection | undefined;

/** Called once by the entry, before the app renders. */
export function connect(options: FirebaseOptions, persistence: Persistence): Connection {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  current = { auth, db: getFirestore(app), functions: getFunctions(app) };
  return current;
}

export function connection(): Connection {
  if (!current) throw new Error('The entry must call connect() first.');
  return current;
}
