import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Control } from './Control';
import { useIsTopLayer } from '../../hooks/useIsTopLayer';
import { useVisibleToast } from '../../hooks/useToast';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';

/** Shows the toast while this is the topmost outlet. `style` sets the vertical position. */
export function ToastOutlet({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { toast, runAction } = useVisibleToast();
  const isTopLayer = useIsTopLayer();
  if (!toast || !isTopLayer) return null;

  return (
    <View testID="toast" style={[styles.toast, style]}>
      <AppText color="onPanel" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <Control accessibilityLabel={toast.action.label} onPress={runAction} style={styles.action}>
          <AppText weight="bold" color="accent">
            {toast.action.label}
          </AppText>
        </Control>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.panelTrack,
    borderRadius: RADII.md,
    backgroundColor: colors.panelRaised,
    boxShadow: '0 6px 18px #00000040',
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 15 },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
