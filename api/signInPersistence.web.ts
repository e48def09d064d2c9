export { browserLocalPersistence as signInPersistence } from 'firebase/auth';
