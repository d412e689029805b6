import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';

export type FirebaseSettings = {
  options: FirebaseOptions;
  /** The callables' region, or their base address. */
  functions: string;
  firestore: FirestoreSettings;
  /** Where shared trips are served. */
  sharePageUrl: string;
  /** Auth forgets the traveler on restart unless it is started with the platform's persistence. */
  startAuth: (app: FirebaseApp) => Auth;
};

let connection: { app: FirebaseApp; auth: Auth; settings: FirebaseSettings } | undefined;

export function connectFirebase(settings: FirebaseSettings) {
  const app = initializeApp(settings.options);
  connection = { app, auth: settings.startAuth(app), settings };
}

export function firebase() {
  if (!connection) throw new Error('Firebase is used before the app root has connected it');
  return connection;
}
