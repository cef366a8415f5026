import type { ReactNode } from 'react';
import {
  AnimatedCircularProgress,
  CircularProgress,
  type CircularProgressProps,
} from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { CalcResult } from '../../domain/CalcResult';
import { formatFillPercent } from '../../domain/text/formatNumbers';
import type { ColorName } from '../../theme/themes';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FittedText } from '../common/FittedText';

export function FillDial({ result, color }: { result: CalcResult; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const dialProps: CircularProgressProps = {
    size: 136,
    width: 12,
    arcSweepAngle: 270,
    rotation: 225,
    lineCap: 'round',
    fill: Math.min(result.fillPct, 100),
    tintColor: colors[color],
    backgroundColor: colors.panelTrack,
    children: () => (
      <>
        <FittedText
          size={result.fillPct < 1000 ? 'heading' : 'title'}
          weight="bold"
          color="onPanel"
        >
          {formatFillPercent(result)}
        </FittedText>
        <FittedText size="caption" color="onPanelMuted">
          full
        </FittedText>
      </>
    ),
  };

  if (isMotionReduced) return <CircularProgress {...dialProps} />;
  return <AnimatedCircularProgress {...dialProps} duration={ANIMATION_DURATION_MS} />;
}
