import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';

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
