import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { SPACING } from '../../theme/tokens';

/** `children` is an optional action at the trailing edge. */
export function ScreenTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <FittedText role="heading" size="heading" weight="bold">
        {title}
      </FittedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
  },
});
