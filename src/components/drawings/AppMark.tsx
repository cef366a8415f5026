import { memo, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { APP_ICON_SVG } from '../../domain/appIconSvg';

export const AppMark = memo(function AppMark({ size }: { size: number }): ReactNode {
  return <SvgXml aria-hidden xml={APP_ICON_SVG} width={size} height={size} />;
});
