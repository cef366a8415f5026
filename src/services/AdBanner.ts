import type { ComponentType } from 'react';

export interface AdBannerProps {
  onOpenPro: () => void;
  /** Collapses the banner. */
  onLoadError: () => void;
}

export type AdBanner = ComponentType<AdBannerProps>;
