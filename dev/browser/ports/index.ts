import type { Ports } from '../../../src/ports';
import { clock } from './clock';
import { connectivity } from './connectivity';
import DateTimePicker from './DateTimePicker';
import { documentSharer } from './documentSharer';
import { filePicker } from './filePicker';
import { firebase } from './firebase';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { locator } from './locator';
import { notifier } from './notifier';
import { fileStore, keyValueStore, secretStore } from './storage';
import { textReader } from './textReader';

export const browserPorts = {
  clock,
  connectivity,
  crashReporter: { report: (error: unknown): void => console.error('Crash report:', error) },
  DateTimePicker,
  documentSharer,
  filePicker,
  fileStore,
  firebase,
  haptics,
  keepAwake,
  keyValueStore,
  locale: {
    getCountry: (): string => new Intl.Locale(navigator.language).maximize().region ?? 'GB',
    getTimeZone: (): string => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  locator,
  notifier,
  secretStore,
  textReader,
} satisfies Ports;
