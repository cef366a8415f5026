import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';

const OVERSCROLL_HEIGHT = 1000;

/** The graphite readout at the top of a screen. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().panel, style]} />;
}

/** A full-width panel at the start of a ScrollArea. Its color also fills the overscroll above it. */
export function ScrollingPanel({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Panel {...viewProps} style={[styles.fullWidth, style]}>
      <View style={styles.overscroll} />
      {children}
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    // In the dark theme, cards that scroll under the panel have its color.
    borderBottomWidth: 1,
    borderColor: colors.panelTrack,
    borderBottomLeftRadius: RADII.xl,
    borderBottomRightRadius: RADII.xl,
    backgroundColor: colors.panel,
  },
  fullWidth: { marginHorizontal: -SPACING.lg },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.panel,
  },
}));
