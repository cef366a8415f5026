import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/tokens';
import { Button } from '../common/Button';

/** Fills one row of a panel. */
export function ChooseBoxButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button
      label="Choose a box"
      variant="accent"
      trailingIcon={ArrowRight}
      maxFontScale={MAX_PINNED_FONT_SCALE}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', minHeight: MIN_TARGET_SIZE },
});
