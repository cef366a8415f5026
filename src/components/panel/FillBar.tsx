import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import type { CalcResult } from '../../domain/CalcResult';
import { createStylesHook } from '../../theme/createStylesHook';
import type { ColorName } from '../../theme/themes';
import { ANIMATION_DURATION_MS, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface BarSegment {
  key: string;
  color: ColorName;
  volumeIn3: number;
}

const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['width', 'left'],
  transitionDuration: ANIMATION_DURATION_MS,
};

/** The full width is the box volume or, on FAIL, the required volume with a mark at the box's. */
export function FillBar({
  result,
  segments,
}: {
  result: CalcResult;
  segments: BarSegment[];
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const transition = useReducedMotion() ? undefined : TRANSITION;

  function getPercentWidth(volumeIn3: number): `${number}%` {
    return `${(volumeIn3 / Math.max(result.boxVolumeIn3, result.requiredIn3)) * 100}%`;
  }

  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ key, color, volumeIn3 }, index) => (
        <Animated.View
          key={key}
          testID="bar-segment"
          style={[{ width: getPercentWidth(volumeIn3) }, transition]}
        >
          <View
            style={[
              styles.segment,
              index > 0 && styles.separated,
              { backgroundColor: colors[color] },
            ]}
          />
        </Animated.View>
      ))}
      {result.status === 'fail' && (
        <Animated.View
          testID="capacity-mark"
          style={[styles.capacityMark, { left: getPercentWidth(result.boxVolumeIn3) }, transition]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    height: 12,
    borderRadius: RADII.full,
    backgroundColor: colors.panelTrack,
  },
  segment: { flex: 1, borderRadius: RADII.full },
  separated: { marginLeft: 2 },
  capacityMark: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 7,
    marginLeft: -4,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: RADII.full,
    backgroundColor: colors.onPanel,
  },
}));
