import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { BoxPickerScreen } from '../screens/BoxPickerScreen';
import { ProScreen } from '../screens/ProScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { useTheme } from '../theme/useTheme';

const RootStack = createStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  const { name, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen name="Result" component={ResultScreen} />
        <RootStack.Group
          screenOptions={{
            presentation: 'modal',
            animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          }}
        >
          <RootStack.Screen name="BoxPicker" component={BoxPickerScreen} />
          <RootStack.Screen name="Pro" component={ProScreen} />
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
