import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MapScreen} from '../components/map/MapScreen';
import {RegionsScreen} from '../components/regions/RegionsScreen';
import {RouteScreen} from '../components/route/RouteScreen';
import {SavedScreen} from '../components/saved/SavedScreen';
import {SettingsScreen} from '../components/settings/SettingsScreen';
import {useTheme} from '../styles/theme';
import {sizes, typography} from '../styles/tokens';
import {Icon} from '../ui/Icon';
import type {TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Map: 'map',
  Regions: 'cloud-download',
  Route: 'walk',
  Saved: 'heart',
  Settings: 'settings',
} as const;

function renderTabIcon(
  name: keyof TabParamList,
  isFocused: boolean,
): ReactElement {
  return isFocused ? (
    <Icon name={TAB_ICONS[name]} size={24} color="accent" />
  ) : (
    <Icon name={`${TAB_ICONS[name]}-outline`} size={24} color="textSecondary" />
  );
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    return {
      headerShown: false,
      title: t(`tabs.${name}`),
      tabBarAccessibilityLabel: t(`tabs.${name}`),
      tabBarIcon: ({focused}) => renderTabIcon(name, focused),
      tabBarActiveTintColor: colors.accentText,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: typography.small,
      tabBarStyle: {height: sizes.tabBar + insets.bottom},
    };
  }

  // Keep the default `detachInactiveScreens`. Without it an inactive tab gets
  // `display: none`, for which iOS destroys its native views, the map included.
  return (
    <Tabs.Navigator screenOptions={({route}) => getTabOptions(route.name)}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Regions" component={RegionsScreen} />
      <Tabs.Screen name="Route" component={RouteScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
