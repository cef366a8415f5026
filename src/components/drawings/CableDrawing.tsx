import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cable } from '../../domain/reduceForm';
import { CABLE_COLORS } from '../../theme/themes';
import { RADII } from '../../theme/tokens';

/** A cable's cross-section, in the jacket color of its size. */
export function CableDrawing({ awg, conductorCount }: Cable): ReactNode {
  return (
    <View style={[styles.outline, styles.jacket, { backgroundColor: CABLE_COLORS.jackets[awg] }]}>
      <View style={[styles.outline, styles.wire, styles.black]} />
      {conductorCount === 3 && <View style={[styles.outline, styles.wire, styles.red]} />}
      <View style={[styles.outline, styles.ground]} />
      <View style={[styles.outline, styles.wire, styles.white]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderColor: CABLE_COLORS.outline, borderRadius: RADII.full },
  jacket: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 20, paddingHorizontal: 4 },
  wire: { width: 10, height: 10 },
  black: { backgroundColor: CABLE_COLORS.black },
  red: { backgroundColor: CABLE_COLORS.red },
  white: { backgroundColor: CABLE_COLORS.white },
  ground: { width: 6, height: 6, backgroundColor: CABLE_COLORS.copper },
});
