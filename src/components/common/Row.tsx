import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { Control, type ControlProps } from './Control';
import { createStylesHook } from '../../theme/createStylesHook';
import type { ColorName } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';

/** One row of a card. */
export function Row({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().row, style]} />;
}

export function PressableRow({ style, ...controlProps }: ControlProps): ReactNode {
  const styles = useStyles();
  return <Control {...controlProps} style={[styles.row, style]} pressedStyle={styles.pressed} />;
}

export interface RowLabelProps {
  title: string;
  caption: string;
  captionColor?: ColorName;
}

/** A title above a caption, which takes the row's free width. */
export function RowLabel({ title, caption, captionColor = 'textMuted' }: RowLabelProps): ReactNode {
  return (
    <View style={useStyles().label}>
      <AppText weight="bold">{title}</AppText>
      <AppText size="caption" color={captionColor}>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  label: { flexGrow: 1, flexShrink: 1, gap: 1 },
}));
