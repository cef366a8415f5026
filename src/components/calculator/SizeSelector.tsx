import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AWG_SIZES, type Awg } from '../../domain/conductorSizes';
import { playHaptic } from '../../services/playHaptic';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';
import type { RowLabelProps } from '../common/Row';
import { Segment, SegmentedControl } from '../common/SegmentedControl';

export interface SizeState {
  /** Null while the size is automatic. */
  selectedAwg: Awg | null;
  /** The largest conductor row. */
  automaticAwg: Awg | null;
}

/** The caption of the row above a SizeSelector. */
export function getSizeCaption({
  selectedAwg,
  automaticAwg,
}: SizeState): Omit<RowLabelProps, 'title'> {
  if (selectedAwg !== null) return { caption: `Largest: ${selectedAwg} AWG` };
  if (automaticAwg !== null) return { caption: `Largest: ${automaticAwg} AWG (auto)` };
  return { caption: 'Pick the largest size', captionColor: 'fail' };
}

interface SizeSelectorProps extends SizeState {
  name: string;
  onToggle: (awg: Awg) => void;
}

export function SizeSelector({
  name,
  selectedAwg,
  automaticAwg,
  onToggle,
}: SizeSelectorProps): ReactNode {
  const outlinedAwg = selectedAwg === null ? automaticAwg : null;
  return (
    <View style={styles.container}>
      <SegmentedControl label={`${name} size`}>
        {AWG_SIZES.map((awg) => (
          <Segment
            key={awg}
            label={String(awg)}
            accessibilityLabel={`${awg} AWG for ${name}${awg === outlinedAwg ? ', automatic' : ''}`}
            isSelected={awg === selectedAwg}
            isOutlined={awg === outlinedAwg}
            onPress={() => {
              playHaptic('tap');
              onToggle(awg);
            }}
          />
        ))}
      </SegmentedControl>
    </View>
  );
}

/** Empty space of a SizeSelector's height. */
export function SizeSelectorSpacer(): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.sm, paddingTop: 2, paddingBottom: SPACING.sm },
  spacer: { height: MIN_TARGET_SIZE },
});
