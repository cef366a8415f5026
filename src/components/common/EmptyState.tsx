import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Says why there is no content and offers the next step. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.tile}>
        <Icon icon={icon} size={26} color="accent" />
      </View>
      <AppText role="heading" size="title" weight="bold" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      <Button label={actionLabel} variant="accent" onPress={onAction} style={styles.button} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  tile: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: colors.panel,
  },
  text: { textAlign: 'center' },
  button: { marginTop: SPACING.md },
}));
