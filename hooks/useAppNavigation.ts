// Types React Navigation's hooks with the app's routes.

import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { RootParamList } from '../constants/routes';

export type AppNavigation = StackNavigationProp<RootParamList>;

export type ScreenProps<RouteName extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  RouteName
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation() as AppNavigation;
}
