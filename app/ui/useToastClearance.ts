import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';

import {useToastOffset} from './toastOffset';

/** Keeps toasts above the bottom `height` points of the calling screen while it is focused. */
export function useToastClearance(height: number): void {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  useToastOffset(useIsFocused() ? tabBarHeight + height : null);
}
