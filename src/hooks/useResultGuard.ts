import { useNavigation } from '@react-navigation/native';

import { useCalculator } from './useCalculator';
import { useEntitlement } from './useEntitlement';
import { useToast } from './useToast';
import { describeMissingInput } from '../domain/text/describeMissingInput';

/**
 * Wraps an action that needs Pro and a PASS or FAIL. A free user gets the Pro screen, and an
 * incomplete form gets a toast that says what is missing.
 */
export function useResultGuard(action: () => void): () => void {
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const { evaluation } = useCalculator();
  const showToast = useToast();

  return function runGuardedAction(): void {
    const message = describeMissingInput(evaluation);
    if (!isPro) navigation.navigate('Pro');
    else if (message) showToast({ message });
    else action();
  };
}
