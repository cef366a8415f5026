import type { ReactNode } from 'react';
import { View } from 'react-native';

import { parseVolume } from '../../domain/parseVolume';
import { formatExactDecimal } from '../../domain/text/formatNumbers';
import { VOLUME_ERROR_MESSAGES } from '../../domain/text/messages';
import { useVolumeInput } from '../../hooks/useVolumeInput';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Control } from '../common/Control';
import { RowLabel } from '../common/Row';
import { TextField } from '../common/TextField';

const COMMON_PLASTIC_BOX_VOLUMES_IN3 = [14, 18, 20, 22.5, 32];

interface CustomVolumeCardProps {
  selectedVolumeIn3: number | null;
  onSelect: (volumeIn3: number) => void;
}

export function CustomVolumeCard({
  selectedVolumeIn3,
  onSelect,
}: CustomVolumeCardProps): ReactNode {
  const styles = useStyles();
  const initialText = selectedVolumeIn3 === null ? '' : formatExactDecimal(selectedVolumeIn3);
  const { text, changeText, errorCode, submitVolume } = useVolumeInput(
    parseVolume,
    onSelect,
    initialText,
  );

  return (
    <Card style={styles.card}>
      <RowLabel
        title="Custom volume"
        caption="Plastic or other box? Use the cu. in. marked in it."
      />
      <TextField
        accessibilityLabel="Custom volume"
        placeholder="e.g. 22.5"
        unit="in³"
        keyboardType="decimal-pad"
        value={text}
        errorMessage={errorCode && VOLUME_ERROR_MESSAGES[errorCode]}
        onChangeText={changeText}
        onSubmitEditing={submitVolume}
        action={
          <Button
            label="Use volume"
            variant="accent"
            onPress={submitVolume}
            style={styles.button}
          />
        }
      />
      <View style={styles.chips}>
        {COMMON_PLASTIC_BOX_VOLUMES_IN3.map((volumeIn3) => {
          const isSelected = volumeIn3 === selectedVolumeIn3;
          return (
            <Control
              key={volumeIn3}
              accessibilityLabel={`Use ${volumeIn3} cubic inches${isSelected ? ', selected' : ''}`}
              onPress={() => onSelect(volumeIn3)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <AppText size="caption" weight="bold" color={isSelected ? 'surface' : 'text'}>
                {volumeIn3} in³
              </AppText>
            </Control>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  button: { maxWidth: '45%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.text },
}));
