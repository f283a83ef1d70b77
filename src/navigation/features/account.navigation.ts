import EditProfileScreen from '../../screens/Settings/EditProfileScreen';
import SettingsScreen from '../../screens/Settings/SettingsScreen';
import type { FeatureNavigation } from '../navigation.type';

export type AccountParamList = {
  Settings: undefined;
  EditProfile: undefined;
};

export const accountNavigation: FeatureNavigation = {
  screens: { Settings: SettingsScreen, EditProfile: EditProfileScreen },
};
