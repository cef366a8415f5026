import { useEffect, useState, type ReactNode } from 'react';

import { ProPromotionBanner } from '../src/components/pro/ProPromotionBanner';
import type { AdBannerProps } from '../src/services/AdBanner';

/** Takes up space and then reports a failed load. */
export function FailingAdBanner({ onOpenPro, onLoadError }: AdBannerProps): ReactNode {
  useEffect(() => onLoadError(), [onLoadError]);
  return <ProPromotionBanner onOpenPro={onOpenPro} onLoadError={onLoadError} />;
}

/** Throws during render once it is tapped. */
export function CrashingAdBanner({ onLoadError }: AdBannerProps): ReactNode {
  const [isTapped, setIsTapped] = useState(false);
  if (isTapped) throw new Error('Simulated render error');
  return <ProPromotionBanner onOpenPro={() => setIsTapped(true)} onLoadError={onLoadError} />;
}
