import { connectAuthEmulator } from 'firebase/auth';
import type { FirebaseSettings } from '@/mobile/services/firebase';
import { REGION } from '@/domain/region';
import { portsAt, PROJECT_ID } from '../ports';

/** The emulators and stand-ins that belong to the app served at `appUrl`. */
export function localStack(appUrl: string, startAuth: FirebaseSettings['startAuth']) {
  const { hostname, port } = new URL(appUrl);
  const ports = portsAt(Number(port) - portsAt(0).app);
  const functions = `http://${hostname}:${ports.functions}/${PROJECT_ID}/${REGION}`;

  const firebase: FirebaseSettings = {
    options: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functions,
    firestore: { host: `${hostname}:${ports.firestore}`, ssl: false },
    sharePageUrl: `${functions}/share`,
    startAuth(app) {
      const auth = startAuth(app);
      connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
      return auth;
    },
  };
  return { firebase, standInsUrl: `http://${hostname}:${ports.standIns}` };
}
