import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';

/** The pinned row of navigation controls above a ScrollingPanel. */
export function PanelToolbar({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().toolbar, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.panel,
  },
}));
