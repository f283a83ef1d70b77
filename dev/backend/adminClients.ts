import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { HOST, PROJECT_ID, type ServicePorts } from '../servicePorts';
import { getMetadataEnvironment } from './emulatorConfig';

export interface AdminClients {
  auth: Auth;
  firestore: Firestore;
}

/** Connects the Admin SDK to the emulators. It bypasses the security rules. */
export function connectAdminClients(ports: ServicePorts): AdminClients {
  Object.assign(process.env, getMetadataEnvironment(ports), {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  });
  const app = initializeApp({ projectId: PROJECT_ID }, 'emulators');
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
