import { FUNCTIONS_REGION } from '../contracts/callables';

export const PROJECT_ID = 'demo-tero';
export const HOST = '127.0.0.1';
export const OPERATOR_TOKEN = 'dev-operator-token';

/** Tests, screenshots and benchmarks set an offset, so that they can run beside `npm run dev`. */
export const PORT_OFFSET = Number(process.env.TERO_PORT_OFFSET ?? 0);

export const PORTS = {
  smtp: 2525 + PORT_OFFSET,
  hub: 4400 + PORT_OFFSET,
  logging: 4500 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  preview: 5173 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
  auth: 9099 + PORT_OFFSET,
  firestoreWebSocket: 9150 + PORT_OFFSET,
  inspector: 9229 + PORT_OFFSET,
  eventarc: 9299 + PORT_OFFSET,
  tasks: 9499 + PORT_OFFSET,
};

export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}`;
export const FIRESTORE_EMULATOR_URL = `http://${HOST}:${PORTS.firestore}/emulator/v1`;
