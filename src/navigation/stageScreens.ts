import type { AccountStage } from '../hooks/useAccountStage';
import DownloadingScreen from '../screens/DownloadingScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import SignInScreen from '../screens/SignInScreen';
import SosScreen from '../screens/SosScreen';
import UnavailableScreen from '../screens/UnavailableScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { PATIENT_SCREENS, PUBLIC_SCREENS } from './features';
import type { ScreenMap } from './navigation.type';
import TabNavigator from './TabNavigator';

export type Stage = AccountStage | 'signedOut' | 'unavailable';

// The first screen of a stage is its initial route.
const SCREENS_BY_STAGE: Record<Stage, ScreenMap> = {
  signedOut: { Welcome: WelcomeScreen },
  unavailable: { Unavailable: UnavailableScreen },
  downloading: { Downloading: DownloadingScreen },
  onboarding: { Onboarding: OnboardingScreen },
  patient: { Tabs: TabNavigator, ...PATIENT_SCREENS },
};

export function getStageScreens(stage: Stage): ScreenMap {
  return { ...SCREENS_BY_STAGE[stage], SignIn: SignInScreen, Sos: SosScreen, ...PUBLIC_SCREENS };
}
