import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { RADII } from '../../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
