/** The `demo-` prefix keeps the Firebase SDKs and emulators away from any real project. */
export const PROJECT_ID = 'demo-padaav';

/** Every port of one local stack. Offsets ten apart let stacks share a machine. */
export function portsAt(offset: number) {
  return {
    app: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    standIns: 5002 + offset,
    smtp: 5003 + offset,
    hub: 5004 + offset,
    logging: 5005 + offset,
    eventarc: 5006 + offset,
    tasks: 5007 + offset,
    firestoreSocket: 5008 + offset,
  };
}

export type Ports = ReturnType<typeof portsAt>;
