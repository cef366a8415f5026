import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** A column with even spacing between its children. */
export function Stack({
  gap = 'md',
  style,
  ...viewProps
}: ViewProps & { gap?: keyof typeof SPACING }): ReactNode {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, style]} />;
}
