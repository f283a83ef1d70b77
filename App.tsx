import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import { DARK_COLORS, LIGHT_COLORS } from './src/constants/theme';
import { RuntimeContext } from './src/context/RuntimeContext';
import { ThemeContext } from './src/hooks/useTheme';
import SessionGate from './src/navigation/SessionGate';
import type { Ports } from './src/ports';
import { startRuntime } from './src/services/runtime.service';

export default function App({ ports }: { ports: Ports }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <ThemeContext value={colors}>
          <RuntimeContext value={startRuntime(ports)}>
            <ErrorBoundary crashReporter={ports.crashReporter}>
              <SessionGate />
            </ErrorBoundary>
          </RuntimeContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
