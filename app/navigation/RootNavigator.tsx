import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useMemo, useState} from 'react';

import {OnboardingScreen} from '../components/onboarding/OnboardingScreen';
import {PlaceSheet} from '../components/place/PlaceSheet';
import {RadarScreen} from '../components/radar/RadarScreen';
import {DownloadAlerts} from '../components/regions/DownloadAlerts';
import {RegionPickerScreen} from '../components/regions/RegionPickerScreen';
import {WalkScreen} from '../components/route/WalkScreen';
import {SearchScreen} from '../components/search/SearchScreen';
import {AboutScreen} from '../components/settings/AboutScreen';
import {BackupScreen} from '../components/settings/BackupScreen';
import type {ScreenName} from '../domain/usage/usageEvent';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {screenViewed} from '../redux/usage/usageActions';
import {createNavigationTheme} from '../styles/libraryThemes';
import {useTheme} from '../styles/theme';
import {durationsMs} from '../styles/tokens';
import {OverlayHost} from '../ui/overlay/OverlayHost';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList, TabParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere on a screen goes back, which competes with a pan of the map.
const MAP_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isOnboarded = useAppSelector(state => state.settings.onboardingDone);
  const navigationRef = useNavigationContainerRef<
    RootStackParamList & TabParamList
  >();
  const [routeName, setRouteName] = useState<ScreenName>(
    isOnboarded ? 'Map' : 'Onboarding',
  );
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(screenViewed(routeName));
  }, [dispatch, routeName]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onStateChange={() =>
        setRouteName(navigationRef.getCurrentRoute()?.name ?? 'Map')
      }>
      <OverlayHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="Search"
                component={SearchScreen}
                options={{
                  animation: 'fade',
                  animationDuration: durationsMs.short,
                }}
              />
              <Stack.Screen name="Radar" component={RadarScreen} />
              <Stack.Screen
                name="RegionPicker"
                component={RegionPickerScreen}
                options={MAP_SCREEN_OPTIONS}
              />
              <Stack.Screen
                name="Walk"
                component={WalkScreen}
                options={MAP_SCREEN_OPTIONS}
              />
              <Stack.Screen name="Backup" component={BackupScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        <PlaceSheet isOverMap={routeName === 'Map'} />
        <DownloadAlerts isRegionListVisible={routeName === 'Regions'} />
      </OverlayHost>
    </NavigationContainer>
  );
}
