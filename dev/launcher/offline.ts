// Imported first by whatever starts a local stack: without these, firebase-admin probes for a cloud
// metadata server, and Expo and the Firebase CLI call their makers.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
process.env.NO_UPDATE_NOTIFIER = '1';
// Otherwise Expo downloads its debugger and announces itself on the network as it starts.
process.env.EXPO_UNSTABLE_HEADLESS = '1';
