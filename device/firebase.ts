import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import Config from 'react-native-config';
import type { FirebaseClients } from '../src/ports/firebaseClients';
import type { SecretStore } from '../src/ports/secretStore';

function readSetting(name: string): string {
  const value = Config[name];
  if (!value) throw new Error(`${name} is not set in .env`);
  return value;
}

export function createFirebaseClients(secretStore: SecretStore): FirebaseClients {
  const app = initializeApp({
    apiKey: readSetting('FIREBASE_API_KEY'),
    projectId: readSetting('FIREBASE_PROJECT_ID'),
  });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(secretStore) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
