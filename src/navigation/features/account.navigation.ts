import DeleteAccountScreen from '../../screens/Settings/DeleteAccountScreen';
import EditProfileScreen from '../../screens/Settings/EditProfileScreen';
import ExportScreen from '../../screens/Settings/ExportScreen';
import NotificationSettingsScreen from '../../screens/Settings/NotificationSettingsScreen';
import PrivacyScreen from '../../screens/Settings/PrivacyScreen';
import SettingsScreen from '../../screens/Settings/SettingsScreen';
import type { FeatureNavigation, ScreenMap } from '../navigation.type';

export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

/** The settings that need no patient profile. */
export const ACCOUNT_SCREENS: ScreenMap = {
  Settings: SettingsScreen,
  Privacy: PrivacyScreen,
  Export: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const accountNavigation: FeatureNavigation = {
  screens: {
    EditProfile: EditProfileScreen,
    NotificationSettings: NotificationSettingsScreen,
    ...ACCOUNT_SCREENS,
  },
};
