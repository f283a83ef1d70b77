import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../../../src/ports/firebaseClients';
import { HOST, PROJECT_ID } from '../../servicePorts';
import { pageSettings } from '../pageSettings';

const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });

export const firebase: FirebaseClients = {
  auth: initializeAuth(app, { persistence: browserLocalPersistence }),
  firestore: getFirestore(app),
  functions: getFunctions(app),
};

connectAuthEmulator(firebase.auth, `http://${HOST}:${pageSettings.ports.auth}`, {
  disableWarnings: true,
});
connectFirestoreEmulator(firebase.firestore, HOST, pageSettings.ports.firestore);
connectFunctionsEmulator(firebase.functions, HOST, pageSettings.ports.functions);
