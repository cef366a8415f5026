import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_REFERENCE } from '../../domain/text/messages';
import { SPACING } from '../../theme/tokens';
import { FittedText } from '../common/FittedText';
import { AppMark } from '../drawings/AppMark';

/** The panel's first row while there is no box. */
export function BrandHeader({ title }: { title: string }): ReactNode {
  return (
    <>
      <AppMark size={40} />
      <View style={styles.labels}>
        <FittedText size="label" weight="bold" color="onPanel">
          {title}
        </FittedText>
        <FittedText size="caption" color="onPanelMuted">
          Box fill · {CODE_REFERENCE}
        </FittedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1, gap: 2, marginLeft: SPACING.sm } });
