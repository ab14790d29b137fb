import { emulators } from '../firebase.json';

/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-crossrate';
export const HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  providers: 5055,
  preview: 5173,
};

export const PROVIDERS_URL = `http://${HOST}:${PORTS.providers}`;
export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
