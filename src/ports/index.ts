import type { ComponentType } from 'react';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentSharer } from './documentSharer';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { FirebaseClients } from './firebaseClients';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';
import type { Locale } from './locale';
import type { Locator } from './locator';
import type { Notifier } from './notifier';
import type { SecretStore } from './secretStore';
import type { TextReader } from './textReader';

/** Everything platform-specific that an entry point passes to `App`. */
export interface Ports {
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentSharer: DocumentSharer;
  filePicker: FilePicker;
  fileStore: FileStore;
  firebase: FirebaseClients;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  locale: Locale;
  locator: Locator;
  notifier: Notifier;
  secretStore: SecretStore;
  textReader: TextReader;
}
