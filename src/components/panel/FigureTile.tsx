import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTileStyles } from './useTileStyles';
import { FittedText } from '../common/FittedText';

interface FigureTileProps {
  label: string;
  value: string;
  isWide?: boolean;
}

export function FigureTile({ label, value, isWide }: FigureTileProps): ReactNode {
  const styles = useTileStyles();
  return (
    <View accessible style={[styles.tile, isWide && styles.wide]}>
      <FittedText size="caption" color="onPanelMuted">
        {label}
      </FittedText>
      <FittedText weight="bold" color="onPanel">
        {value}
      </FittedText>
    </View>
  );
}
