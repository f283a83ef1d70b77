import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { connectAdminClients } from '../../dev/backend/adminClients';
import { HOST, PROJECT_ID } from '../../dev/servicePorts';
import { callFunction } from '../../src/services/callable.service';
import { controlApi, createUniqueEmail, servicePorts } from './controlApi';

// Denied requests are expected in rules tests.
setLogLevel('silent');

export const admin = connectAdminClients(servicePorts);

export function createSignedOutClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const [auth, firestore, functions] = [getAuth(app), getFirestore(app), getFunctions(app)];
  connectAuthEmulator(auth, `http://${HOST}:${servicePorts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, servicePorts.firestore);
  connectFunctionsEmulator(functions, HOST, servicePorts.functions);
  return {
    auth,
    firestore,
    functions,
    callFunction: (contract, request) => callFunction(functions, contract, request),
  };
}

/** Signs in to a new account, which is empty unless `seed` gives it a profile. */
export async function createSignedInClient(seed = {}) {
  const { uid, email, customToken } = await controlApi.seedAccount({
    email: createUniqueEmail(),
    profile: null,
    ...seed,
  });
  const client = createSignedOutClient();
  await signInWithCustomToken(client.auth, customToken);
  return { ...client, uid, email };
}

/** Resolves to false only for a denial by the security rules. */
export function isAllowed(request) {
  return request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
