import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { FittedText } from '../common/FittedText';
import { AppMark } from '../drawings/AppMark';

/** The panel's first row while there is no box. */
export function BrandHeader({ caption }: { caption: string }): ReactNode {
  return (
    <>
      <AppMark size={40} />
      <View style={styles.labels}>
        <FittedText size="label" weight="bold" color="onPanel">
          Cubicwire
        </FittedText>
        <FittedText size="caption" color="onPanelMuted">
          {caption}
        </FittedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1, gap: 2, marginLeft: SPACING.sm } });
