import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Map: undefined;
  Regions: undefined;
  Route: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Radar: undefined;
  RegionPicker: undefined;
  Walk: undefined;
  Backup: undefined;
  About: undefined;
};
