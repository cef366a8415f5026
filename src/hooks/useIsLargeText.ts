import { useWindowDimensions } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '../theme/tokens';

/** True if the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_PINNED_FONT_SCALE;
}
