import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

/** Two symbols that Lucide lacks, drawn on its 24 × 24 grid. */
const ICON_PATHS = {
  device:
    'M9 2.5h6a6 6 0 0 1 6 6v7a6 6 0 0 1-6 6H9a6 6 0 0 1-6-6v-7a6 6 0 0 1 6-6zM9.3 8.3v3.2M14.7 8.3v3.2M12 15.7v.6',
  clamp: 'M1 15h4a7 8 0 0 1 14 0h4M2 20h20M12 12.3a2.2 2.2 0 1 0 0 4.4a2.2 2.2 0 0 0 0-4.4z',
} as const;

interface ElectricalIconProps {
  name: keyof typeof ICON_PATHS;
  color: ColorName;
}

export function ElectricalIcon({ name, color }: ElectricalIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24" fill="none">
      <Path
        d={ICON_PATHS[name]}
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
