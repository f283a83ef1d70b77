import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { AppParamList, TabParamList } from './navigation.type';

const TAB_NAMES: (keyof TabParamList)[] = ['Home', 'Food', 'Weight', 'Mind'];

export const navigationRef = createNavigationContainerRef<AppParamList>();

/** Opens a tab, or a stack screen that needs no params. */
export function openRoute(name: string): void {
  const tabName = TAB_NAMES.find(candidate => candidate === name);
  navigationRef.dispatch(
    tabName
      ? CommonActions.navigate('Tabs', { screen: tabName }, { pop: true })
      : CommonActions.navigate(name),
  );
}
