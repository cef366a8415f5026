import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon } from './Icon';
import { RowLabel, type RowLabelProps } from './Row';
import { MAX_COUNT } from '../../domain/CalcInput';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRepeatOnHold } from '../../hooks/useRepeatOnHold';
import { playHaptic } from '../../services/playHaptic';
import { createStylesHook } from '../../theme/createStylesHook';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/tokens';

interface Step {
  delta: -1 | 1;
  isRepeat: boolean;
}

interface StepButtonProps {
  name: string;
  delta: Step['delta'];
  isDisabled: boolean;
  onStep: (step: Step) => void;
}

function StepButton({ name, delta, isDisabled, onStep }: StepButtonProps): ReactNode {
  const styles = useStyles();
  const holdProps = useRepeatOnHold((isRepeat) => {
    playHaptic('tap');
    onStep({ delta, isRepeat });
  }, isDisabled);

  return (
    <Control
      {...holdProps}
      accessibilityLabel={`${delta > 0 ? 'Increase' : 'Decrease'} ${name}`}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={delta > 0 ? Plus : Minus} size={22} strokeWidth={2.4} />
    </Control>
  );
}

interface StepperRowProps extends RowLabelProps {
  /** The buttons' accessible name after "Increase" and "Decrease". Defaults to `title`. */
  name?: string;
  value: number;
  minimum?: number;
  maximum?: number;
  onStep: (step: Step) => void;
}

export function StepperRow({
  title,
  caption,
  captionColor,
  name,
  value,
  minimum = 0,
  maximum = MAX_COUNT,
  onStep,
}: StepperRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const buttonProps = { name: name ?? title, onStep };
  return (
    <View style={[styles.row, !isLargeText && styles.horizontal]}>
      <RowLabel title={title} caption={caption} captionColor={captionColor} />
      <View style={styles.horizontal}>
        <StepButton {...buttonProps} delta={-1} isDisabled={value <= minimum} />
        <AppText
          size="title"
          weight={value > 0 ? 'bold' : 'regular'}
          color={value > 0 ? 'text' : 'textMuted'}
          style={[styles.value, isLargeText && styles.wideValue]}
        >
          {value}
        </AppText>
        <StepButton {...buttonProps} delta={1} isDisabled={value >= maximum} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: 6 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: CONTROL_HEIGHT,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: 0.35 },
  value: { minWidth: 40, textAlign: 'center' },
  wideValue: { flex: 1 },
}));
