import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { EmptyState } from './common/EmptyState';
import { ScrollArea } from './common/ScrollArea';

/** Replaces the navigator after a render error. */
export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <ScrollArea>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your saved calculations are safe. Start again with an empty calculator."
          actionLabel="Start again"
          onAction={() => resetErrorBoundary()}
        />
      </ScrollArea>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
