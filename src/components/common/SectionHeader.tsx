import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';

/** `children` is an optional action at the trailing edge. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" size="label" weight="bold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.xs,
  },
});
