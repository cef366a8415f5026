import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';
import { FittedText } from '../common/FittedText';

interface FigureTileProps {
  label: string;
  value: string;
  isWide?: boolean;
}

export function FigureTile({ label, value, isWide }: FigureTileProps): ReactNode {
  const styles = useTileStyles();
  return (
    <View accessible style={[styles.tile, isWide && styles.wide]}>
      <FittedText size="caption" color="onPanelMuted">
        {label}
      </FittedText>
      <FittedText weight="bold" color="onPanel">
        {value}
      </FittedText>
    </View>
  );
}

export const TILE_HEIGHT = 56;

export const useTileStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm, minHeight: TILE_HEIGHT, marginTop: 14 },
  wide: { flex: 1.5 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.panelRaised,
  },
}));
