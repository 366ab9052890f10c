import { addresses } from '../environment.js';

export function printAddresses() {
  console.log(`
  App                          http://localhost:${addresses.ports.app}
  Operator console             http://localhost:${addresses.ports.app}/console
  Test logins, SMS and mail    http://localhost:${addresses.ports.devPage}
  Functions                    ${addresses.functionsUrl}
  Firestore, Auth              ${addresses.firestoreHost}, ${addresses.authHost}

Ctrl-C stops everything.`);
}
