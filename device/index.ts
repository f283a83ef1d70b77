import { getCountry, getTimeZone } from 'react-native-localize';
import type { Ports } from '../src/ports';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import DateTimePicker from './DateTimePicker';
import { documentSharer } from './documentSharer';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { createFirebaseClients } from './firebase';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { locator } from './locator';
import { notifier } from './notifier';
import { secretStore } from './secretStore';
import { textReader } from './textReader';

export function createDevicePorts(): Ports {
  return {
    clock,
    connectivity,
    crashReporter,
    DateTimePicker,
    documentSharer,
    filePicker,
    fileStore,
    firebase: createFirebaseClients(secretStore),
    haptics,
    keepAwake,
    keyValueStore,
    locale: { getCountry, getTimeZone },
    locator,
    notifier,
    secretStore,
    textReader,
  };
}
