import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from './ToastOutlet';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface ScreenProps {
  /** The content starts with the graphite panel, which continues under the status bar. */
  hasPanel?: boolean;
  hasTextField?: boolean;
  /** Pinned under the content. A toast appears above it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the safe areas, the status bar, keyboard avoidance and the toast position. */
export function Screen({
  hasPanel = false,
  hasTextField = false,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasTextField}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isFocused && <StatusBar style={hasPanel || theme.name === 'dark' ? 'light' : 'dark'} />}
      <View
        testID="top-inset"
        style={[hasPanel && styles.panel, { height: Math.max(insets.top, SPACING.sm) }]}
      />
      <View style={styles.content}>
        {children}
        {isFocused && <ToastOutlet style={{ bottom: SPACING.md + (footer ? 0 : bottomInset) }} />}
      </View>
      {footer && (
        <View testID="footer" style={[styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: { backgroundColor: colors.panel },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
