import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LINE_COLORS } from './lineColors';
import type { CalcInput } from '../../domain/CalcInput';
import type { FillLine } from '../../domain/CalcResult';
import { describeDerivation } from '../../domain/text/describeDerivation';
import { formatDecimal, formatVolume } from '../../domain/text/formatNumbers';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableRow, RowLabel } from '../common/Row';

export function BreakdownLine({ line, input }: { line: FillLine; input: CalcInput }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const caption = `${line.count} × ${formatVolume(line.unitIn3)} · ${line.clause}`;
  const { rule, equation } = describeDerivation(line, input);

  return (
    <>
      <PressableRow
        accessibilityLabel={`${line.label}, ${formatVolume(line.subtotalIn3)}, ${caption}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={[styles.swatch, { backgroundColor: colors[LINE_COLORS[line.kind]] }]} />
        <View style={[styles.figures, !isLargeText && styles.horizontal]}>
          <RowLabel title={line.label.replace(' AWG', '\u00a0AWG')} caption={caption} />
          <AppText weight="bold" style={styles.subtotal}>
            {formatDecimal(line.subtotalIn3)}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="textMuted" />
      </PressableRow>
      {isExpanded && (
        <View style={styles.derivation}>
          <AppText>{rule}</AppText>
          <AppText weight="bold">{equation}</AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: 10, paddingRight: SPACING.md },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  figures: { flex: 1, columnGap: SPACING.sm },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  subtotal: { flexShrink: 0 },
  derivation: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
