import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../theme/createStylesHook';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { ButtonBar } from '../common/ButtonBar';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { ScrollArea } from '../common/ScrollArea';
import { ToastOutlet } from '../common/ToastOutlet';

const ENTER_TIMING = {
  animationDuration: ANIMATION_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;
const FADE_IN = { ...ENTER_TIMING, animationName: { from: { opacity: 0 } } };
const SLIDE_IN = {
  ...ENTER_TIMING,
  animationName: { from: { opacity: 0, transform: [{ translateY: 80 }] } },
};

interface BottomSheetProps {
  title: string;
  /** The main button, beside Cancel. Without it the sheet has one button that closes it. */
  action?: ButtonProps;
  /** A tap outside then only hides the keyboard, so that typed text is not lost. */
  hasUnsavedInput?: boolean;
  onShow?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. Render it outside any ScrollView, which would take its first tap. */
export function BottomSheet({
  title,
  action,
  hasUnsavedInput,
  onShow,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const insetStyle = {
    marginTop: insets.top + SPACING.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        testID="scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={hasUnsavedInput ? Keyboard.dismiss : onClose}
        style={[styles.scrim, isAnimated && FADE_IN]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, insetStyle, isAnimated && SLIDE_IN]}
        >
          <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" size="title" weight="bold">
              {title}
            </AppText>
            {children}
          </ScrollArea>
          <ButtonBar>
            <Button
              label={action ? 'Cancel' : 'Got it'}
              variant={action ? 'muted' : 'accent'}
              onPress={onClose}
              style={styles.fill}
            />
            {action && <Button variant="accent" {...action} style={styles.fill} />}
          </ButtonBar>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastOutlet style={{ top: insets.top + SPACING.md }} />
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingTop: 20, paddingBottom: SPACING.sm },
}));
