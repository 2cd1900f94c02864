// The three tabs.

import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import type { TabParamList } from '../constants/routes';
import { useColors } from '../hooks/useColors';
import { CollectionsScreen } from '../views/collections/CollectionsScreen';
import { useDraftResumption } from '../views/itemEditor/useDraftResumption';
import { RemindersScreen } from '../views/reminders/RemindersScreen';
import { useNotificationTaps } from '../views/reminders/useNotificationTaps';
import { SettingsScreen } from '../views/settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();
const ICON_AREA_HEIGHT = 43;
const LABEL_LINE_HEIGHT = 15;

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS keeps tab labels at one size and magnifies them on a long press.
  const labelHeight = LABEL_LINE_HEIGHT * (Platform.OS === 'ios' ? 1 : fontScale);
  useDraftResumption();
  useNotificationTaps();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: ICON_AREA_HEIGHT + labelHeight + insets.bottom, paddingTop: 2 },
        tabBarLabelStyle: {
          fontFamily: 'Inter-SemiBold',
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: LABEL_LINE_HEIGHT,
        },
      }}
    >
      <Tab.Screen
        name="Collections"
        component={CollectionsScreen}
        options={getTabOptions('Collections', 'albums')}
      />
      <Tab.Screen
        name="Reminders"
        component={RemindersScreen}
        options={getTabOptions('Reminders', 'notifications')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}

function getTabOptions(
  label: string,
  icon: 'albums' | 'notifications' | 'settings',
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}
