import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon, { type IconName } from '../components/Icon';
import { FONTS, TAB_BAR_HEIGHT } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import FoodScreen from '../screens/Food/FoodScreen';
import HomeScreen from '../screens/HomeScreen';
import MindScreen from '../screens/Mind/MindScreen';
import WeightScreen from '../screens/Weight/WeightScreen';
import LogButton from './LogButton';
import type { TabParamList } from './navigation.type';

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(activeIcon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? activeIcon : idleIcon} size={25} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

export default function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.semiBold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 18,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createIconOptions('home-variant', 'home-variant-outline')}
      />
      <Tab.Screen
        name="Food"
        component={FoodScreen}
        options={createIconOptions('food-apple', 'food-apple-outline')}
      />
      {/* The centre slot only holds the button; it is never navigated to. */}
      <Tab.Screen name="Log" options={{ tabBarButton: () => <LogButton /> }}>
        {() => null}
      </Tab.Screen>
      <Tab.Screen
        name="Weight"
        component={WeightScreen}
        options={createIconOptions('scale-bathroom', 'scale-bathroom')}
      />
      <Tab.Screen
        name="Mind"
        component={MindScreen}
        options={createIconOptions('head-heart', 'head-heart-outline')}
      />
    </Tab.Navigator>
  );
}
