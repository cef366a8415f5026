import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { RADII } from '../../theme/tokens';

/** The rounded square behind a row's drawing or icon. */
export function IconTile({ size = 52, children }: PropsWithChildren<{ size?: number }>): ReactNode {
  return <View style={[useStyles().tile, { width: size, height: size }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
