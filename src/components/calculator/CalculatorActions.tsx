import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../common/Button';
import { ButtonBar } from '../common/ButtonBar';

interface CalculatorActionsProps {
  onReset: () => void;
  onSave: () => void;
  onOpenDetails: () => void;
}

export function CalculatorActions({
  onReset,
  onSave,
  onOpenDetails,
}: CalculatorActionsProps): ReactNode {
  return (
    <ButtonBar>
      <Button label="Reset" leadingIcon={RotateCcw} onPress={onReset} style={styles.secondary} />
      <Button label="Save" leadingIcon={Bookmark} onPress={onSave} style={styles.secondary} />
      <Button
        label="Details"
        variant="strong"
        trailingIcon={ArrowRight}
        onPress={onOpenDetails}
        style={styles.primary}
      />
    </ButtonBar>
  );
}

const styles = StyleSheet.create({
  secondary: { flexShrink: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
