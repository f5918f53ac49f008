import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useMemo} from 'react';

import type {RootStackParamList, TabParamList} from './types';

interface AppNavigation {
  openScreen(name: Exclude<keyof RootStackParamList, 'Tabs'>): void;
  /** Also closes the stack screens above the tabs. */
  openTab(name: keyof TabParamList): void;
  goBack(): void;
}

/** Works in screens, sheets and dialogs. */
export function useAppNavigation(): AppNavigation {
  const navigation =
    useNavigation() as NativeStackNavigationProp<RootStackParamList>;
  return useMemo(
    () => ({
      openScreen: name => navigation.navigate(name),
      openTab: name => navigation.navigate('Tabs', {screen: name}, {pop: true}),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
