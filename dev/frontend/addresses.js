// Where the local stack listens. It lives here because Metro sees only workspaces.
export const PROJECT_ID = 'demo-haatbaat';
export const LOOPBACK = '127.0.0.1';

export const USUAL_PORTS = {
  app: 8081,
  firestore: 8080,
  auth: 9099,
  functions: 5001,
  devPage: 4100,
  hub: 4101,
  logging: 4102,
  firestoreSocket: 4103,
  eventarc: 4104,
  tasks: 4105,
  inspector: 4106,
  smtp: 4107,
};

/** Stacks whose shifts differ by a multiple of 20 can run side by side. */
export function addressesFor(shift, host = LOOPBACK) {
  const ports = Object.fromEntries(Object.entries(USUAL_PORTS).map(([name, port]) => [name, port + shift]));
  return {
    host,
    ports,
    appUrl: `http://${host}:${ports.app}`,
    devPageUrl: `http://${host}:${ports.devPage}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/asia-south1`,
    firestoreHost: `${host}:${ports.firestore}`,
    authHost: `${host}:${ports.auth}`,
  };
}

export const appSettingsFor = ({ host, ports, functionsUrl, appUrl, devPageUrl }) => ({
  firebase: { projectId: PROJECT_ID, apiKey: 'emulator' },
  emulators: { host, authPort: ports.auth, firestorePort: ports.firestore },
  functionsUrl,
  appUrl,
  mediaUrls: [`${devPageUrl}/media`],
});
