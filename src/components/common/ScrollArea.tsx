import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** A ScrollView with the screen margins. A button in it works on the first tap with the keyboard open. */
export function ScrollArea({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
