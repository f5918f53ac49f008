import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes} from '../styles/tokens';
import {useToastOffset} from './toastOffset';

/** Keeps toasts above the bottom `height` points of the calling screen while it is focused. */
export function useToastClearance(height: number): void {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInTab ? sizes.tabBar + insets.bottom : 0;
  useToastOffset(useIsFocused() ? tabBarHeight + height : null);
}
