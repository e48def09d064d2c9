/** Where the emulators and the dev app listen. firebase.dev.json has the same ports. */
export const projectId = 'demo-pinnie';
export const host = '127.0.0.1';
export const ports = { auth: 9099, firestore: 8080, functions: 5001, app: 8081 };

export const appUrl = `http://localhost:${ports.app}`;
export const functionsUrl = `http://${host}:${ports.functions}/${projectId}/us-central1`;
export const authUrl = `http://${host}:${ports.auth}`;
