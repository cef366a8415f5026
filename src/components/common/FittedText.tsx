import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { MAX_PINNED_FONT_SCALE } from '../../theme/tokens';

/** One line in a fixed space: it scales to 130% at most, and shrinks instead of clipping. */
export function FittedText(props: AppTextProps): ReactNode {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      {...props}
    />
  );
}
