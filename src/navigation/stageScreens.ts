import type { AccountStage } from '../hooks/useAccountStage';
import CaregiverOnboardingScreen from '../screens/Caregiving/CaregiverOnboardingScreen';
import DownloadingScreen from '../screens/DownloadingScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import AccountDeletedScreen from '../screens/Settings/AccountDeletedScreen';
import SignInScreen from '../screens/SignInScreen';
import SosScreen from '../screens/SosScreen';
import UnavailableScreen from '../screens/UnavailableScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { PATIENT_SCREENS, PUBLIC_SCREENS } from './features';
import { ACCOUNT_SCREENS } from './features/account.navigation';
import { CAREGIVER_SCREENS } from './features/caregiving.navigation';
import type { ScreenMap } from './navigation.type';
import TabNavigator from './TabNavigator';

export type Stage = AccountStage | 'signedOut' | 'deleted' | 'unavailable';

// The first screen of a stage is its initial route.
const SCREENS_BY_STAGE: Record<Stage, ScreenMap> = {
  signedOut: { Welcome: WelcomeScreen },
  deleted: { AccountDeleted: AccountDeletedScreen },
  unavailable: { Unavailable: UnavailableScreen },
  downloading: { Downloading: DownloadingScreen },
  onboarding: { Onboarding: OnboardingScreen },
  patient: { Tabs: TabNavigator, ...PATIENT_SCREENS },
  caregiverOnboarding: { CaregiverOnboarding: CaregiverOnboardingScreen },
  caregiver: { ...CAREGIVER_SCREENS, ...ACCOUNT_SCREENS },
};

export function getStageScreens(stage: Stage): ScreenMap {
  return { ...SCREENS_BY_STAGE[stage], SignIn: SignInScreen, Sos: SosScreen, ...PUBLIC_SCREENS };
}
