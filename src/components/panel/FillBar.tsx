import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { CalcResult } from '../../domain/CalcResult';
import { createStylesHook } from '../../theme/createStylesHook';
import type { ColorName } from '../../theme/themes';
import { ANIMATION_DURATION_MS, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface BarSegment {
  key: string;
  color: ColorName;
  /** The sum of this segment's volume and those before it. */
  endIn3: number;
}

/**
 * A full-width layer that slides, so that its right edge is at `fraction` of the bar. Unlike a
 * width, a transform animates without a layout pass in each frame.
 */
function SlidingLayer({ fraction, children }: PropsWithChildren<{ fraction: number }>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(fraction);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(position.get() - 1) * 100}%` }],
  }));

  useEffect(() => {
    position.set(
      isMotionReduced ? fraction : withTiming(fraction, { duration: ANIMATION_DURATION_MS }),
    );
  }, [position, fraction, isMotionReduced]);

  return (
    <Animated.View testID="bar-layer" style={[StyleSheet.absoluteFill, slideStyle]}>
      {children}
    </Animated.View>
  );
}

interface SegmentLayerProps {
  fraction: number;
  color: ColorName;
  isLast: boolean;
}

function SegmentLayer({ fraction, color, isLast }: SegmentLayerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SlidingLayer fraction={fraction}>
      <View
        style={[isLast ? styles.lastSegment : styles.segment, { backgroundColor: colors[color] }]}
      />
    </SlidingLayer>
  );
}

/** The full width is the box volume or, on FAIL, the required volume with a mark at the box's. */
export function FillBar({
  result,
  segments,
}: {
  result: CalcResult;
  segments: BarSegment[];
}): ReactNode {
  const styles = useStyles();
  const fullWidthIn3 = Math.max(result.boxVolumeIn3, result.requiredIn3);

  // Each segment is drawn over the one that follows it.
  const layers = segments
    .map(({ key, color, endIn3 }, index) => (
      <SegmentLayer
        key={key}
        fraction={endIn3 / fullWidthIn3}
        color={color}
        isLast={index === segments.length - 1}
      />
    ))
    .reverse();

  return (
    <View aria-hidden>
      <View style={styles.track}>{layers}</View>
      {result.status === 'fail' && (
        <SlidingLayer fraction={result.boxVolumeIn3 / fullWidthIn3}>
          <View style={styles.capacityMark} />
        </SlidingLayer>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    overflow: 'hidden',
    height: 12,
    borderRadius: RADII.full,
    backgroundColor: colors.panelTrack,
  },
  segment: { flex: 1, borderRightWidth: 2, borderColor: colors.panel },
  lastSegment: { flex: 1, borderRadius: RADII.full },
  capacityMark: {
    position: 'absolute',
    top: -6,
    right: -4,
    bottom: -6,
    width: 7,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: RADII.full,
    backgroundColor: colors.onPanel,
  },
}));
