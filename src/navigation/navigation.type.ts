import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Tile } from '../components/TileGrid';
import type { FeatureParamList } from './features';

export type TabParamList = {
  Home: undefined;
  Food: undefined;
  Log: undefined;
  Weight: undefined;
  Mind: undefined;
};

export type AppParamList = FeatureParamList & {
  Welcome: undefined;
  SignIn: undefined;
  Unavailable: undefined;
  Downloading: undefined;
  Onboarding: undefined;
  CaregiverOnboarding: undefined;
  AccountDeleted: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Sos: undefined;
};

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;
export type ScreenMap = { [Name in keyof AppParamList]?: ComponentType<ScreenProps<Name>> };

export interface Shortcut extends Tile {
  /** A route that needs no params. */
  route: keyof AppParamList | keyof TabParamList;
}

/** What one feature adds to the navigator, to Home and to the centre button. */
export interface FeatureNavigation {
  /** Available to a patient who has finished onboarding. */
  screens?: ScreenMap;
  /** Available in every state, signed out included. */
  publicScreens?: ScreenMap;
  homeTiles?: Shortcut[];
  logShortcuts?: Shortcut[];
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
