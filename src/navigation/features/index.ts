import type { ScreenMap, Shortcut } from '../navigation.type';
import { accountNavigation, type AccountParamList } from './account.navigation';
import { aiModulesNavigation, type AiModulesParamList } from './aiModules.navigation';
import { caregivingNavigation, type CaregivingParamList } from './caregiving.navigation';
import { dailyCareNavigation, type DailyCareParamList } from './dailyCare.navigation';
import { foodNavigation, type FoodParamList } from './food.navigation';
import { libraryNavigation, type LibraryParamList } from './library.navigation';
import { mindNavigation, type MindParamList } from './mind.navigation';
import { weightNavigation, type WeightParamList } from './weight.navigation';

export type FeatureParamList = DailyCareParamList &
  FoodParamList &
  WeightParamList &
  MindParamList &
  AiModulesParamList &
  LibraryParamList &
  CaregivingParamList &
  AccountParamList;

// The order of the features is the order of their tiles on Home.
const FEATURES = [
  dailyCareNavigation,
  foodNavigation,
  weightNavigation,
  mindNavigation,
  aiModulesNavigation,
  libraryNavigation,
  caregivingNavigation,
  accountNavigation,
];

export const PATIENT_SCREENS: ScreenMap = Object.assign(
  {},
  ...FEATURES.map(feature => feature.screens),
);
export const PUBLIC_SCREENS: ScreenMap = Object.assign(
  {},
  ...FEATURES.map(feature => feature.publicScreens),
);
export const HOME_TILES: Shortcut[] = FEATURES.flatMap(feature => feature.homeTiles ?? []);
export const LOG_SHORTCUTS: Shortcut[] = FEATURES.flatMap(feature => feature.logShortcuts ?? []);
