import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import HelplineProvider from '../components/Helplines/HelplineProvider';
import { DARK_COLORS, type ThemeColors } from '../constants/theme';
import { ConfirmProvider } from '../context/ConfirmContext';
import { useRuntime } from '../context/RuntimeContext';
import { ToastProvider } from '../context/ToastContext';
import { useObservable } from '../hooks/useObservable';
import { useColors } from '../hooks/useTheme';
import { navigationRef, openRoute } from './navigationRef';
import { getStageScreens, type Stage } from './stageScreens';

const NativeStack = createNativeStackNavigator();

function createNavigationTheme(colors: ThemeColors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.sos,
    },
  };
}

/** The root stack. Give it a `key` per stage, so that a stage change resets the history. */
export default function StageNavigator({ stage }: { stage: Stage }): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const { requestedRoute } = useRuntime();
  const routeToOpen = useObservable(requestedRoute);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || stage !== 'patient' || !routeToOpen) return;
    requestedRoute.set(undefined);
    openRoute(routeToOpen);
  }, [isReady, stage, routeToOpen, requestedRoute]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ToastProvider>
        <ConfirmProvider>
          <BottomSheetModalProvider>
            <HelplineProvider>
              <NativeStack.Navigator screenOptions={{ headerShown: false }}>
                {Object.entries(getStageScreens(stage)).map(([name, component]) => (
                  <NativeStack.Screen
                    key={name}
                    name={name}
                    component={component as ComponentType}
                  />
                ))}
              </NativeStack.Navigator>
            </HelplineProvider>
          </BottomSheetModalProvider>
        </ConfirmProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
