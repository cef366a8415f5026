import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { playHaptic } from '../../services/playHaptic';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII } from '../../theme/tokens';
import { PressableRow, RowLabel } from '../common/Row';

interface ClampsRowProps {
  hasClamps: boolean;
  dispatch: CalculatorDispatch;
}

/** The whole row is the switch, because a platform switch alone is under the minimum target size. */
export const ClampsRow = memo(function ClampsRow({
  hasClamps,
  dispatch,
}: ClampsRowProps): ReactNode {
  const styles = useStyles();

  function toggleClamps(): void {
    playHaptic('tap');
    dispatch({ type: 'toggleClamps' });
  }

  return (
    <PressableRow
      role="switch"
      accessibilityLabel="Internal clamps"
      aria-checked={hasClamps}
      onPress={toggleClamps}
    >
      <RowLabel title="Internal clamps" caption="Any number counts once" />
      <View style={[styles.track, hasClamps && styles.checkedTrack]}>
        <View style={[styles.thumb, hasClamps && styles.checkedThumb]} />
      </View>
    </PressableRow>
  );
});

const useStyles = createStylesHook((colors) => ({
  track: { width: 52, padding: 4, borderRadius: RADII.full, backgroundColor: colors.surfaceMuted },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: colors.textMuted },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
