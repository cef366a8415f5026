import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Calculator: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Result: undefined;
  BoxPicker: undefined;
  Pro: undefined;
};

// Types `useNavigation()` everywhere, so that screens need no import from this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
