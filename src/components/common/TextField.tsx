import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../theme/createStylesHook';
import { CONTROL_HEIGHT, FONT_SIZES, MAX_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  accessibilityLabel: string;
  errorMessage: string | null;
  unit?: string;
  /** A button beside the field, where the keyboard cannot cover one without the other. */
  action?: ReactNode;
}

const BORDER_WIDTH = 1.5;

export function TextField({
  errorMessage,
  unit,
  action,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <Stack gap="sm">
      <Stack gap="sm" style={styles.horizontal}>
        <View
          style={[
            styles.frame,
            isFocused && styles.focused,
            errorMessage !== null && styles.invalid,
          ]}
        >
          <TextInput
            {...inputProps}
            keyboardAppearance={theme.name}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onBlur={() => setIsFocused(false)}
            onFocus={() => setIsFocused(true)}
            placeholderTextColor={theme.colors.textMuted}
            selectTextOnFocus
            style={styles.input}
            submitBehavior="submit"
          />
          {unit && (
            <AppText size="label" color="textMuted" style={styles.unit}>
              {unit}
            </AppText>
          )}
        </View>
        {action}
      </Stack>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  horizontal: { flexDirection: 'row' },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.fail },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    fontSize: FONT_SIZES.label,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0, paddingRight: SPACING.md },
}));
