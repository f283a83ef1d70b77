// Must come first: it installs crypto.getRandomValues, which the cipher and the ids use.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDevicePorts } from './device';
import { installUncaughtErrorHandler } from './device/crashReporter';
import { startRuntime } from './src/services/runtime.service';

installUncaughtErrorHandler();
const ports = createDevicePorts();

// Started here because a notification action runs this file without mounting App.
startRuntime(ports);

AppRegistry.registerComponent(appName, () => () => createElement(App, { ports }));
