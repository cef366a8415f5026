import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useEntitlement } from './useEntitlement';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useToast } from './useToast';
import type { Settings } from '../storage/schemas';
import { writeLaunchValue } from '../storage/writeLaunchValue';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';

export type ThemeChoice = Settings['theme'];

interface SettingsValue {
  themeChoice: ThemeChoice;
  selectTheme: (themeChoice: ThemeChoice) => void;
}

const SettingsContext = createContext<SettingsValue | null>(null);

/** Also provides the active theme, which derives from the choice, the system and Pro. */
export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>): ReactNode {
  const { storage } = useServices();
  const { isPro } = useEntitlement();
  const showToast = useToast();
  const systemScheme = useColorScheme();
  const [storedChoice, setStoredChoice] = useState(initialSettings.theme);

  const themeChoice = storedChoice === 'dark' && !isPro ? 'light' : storedChoice;
  const scheme = themeChoice === 'system' ? systemScheme : themeChoice;
  const theme = isPro && scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  function selectTheme(choice: ThemeChoice): void {
    setStoredChoice(choice);
    writeLaunchValue(storage, 'settings', { theme: choice }).catch(() => {
      showToast({ message: 'Couldn’t save the theme. It applies until you close the app.' });
    });
  }

  return (
    <SettingsContext value={{ themeChoice, selectTheme }}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </SettingsContext>
  );
}

export function useSettings(): SettingsValue {
  return useRequiredContext(SettingsContext);
}
