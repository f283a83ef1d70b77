import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../src/ports/keyValueStore';

// A named store writes each batch in one SQLite transaction; the default export does not on iOS.
export const keyValueStore: KeyValueStore = createAsyncStorage('evengut');
