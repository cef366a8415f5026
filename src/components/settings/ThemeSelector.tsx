import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { ThemeChoice } from '../../hooks/useSettings';
import { Segment, SegmentedControl } from '../common/SegmentedControl';

const THEME_OPTIONS = [
  { choice: 'system', label: 'System' },
  { choice: 'light', label: 'Light' },
  { choice: 'dark', label: 'Dark' },
] as const;

interface ThemeSelectorProps {
  themeChoice: ThemeChoice;
  isPro: boolean;
  onSelect: (themeChoice: ThemeChoice) => void;
  onOpenPro: () => void;
}

export function ThemeSelector({
  themeChoice,
  isPro,
  onSelect,
  onOpenPro,
}: ThemeSelectorProps): ReactNode {
  return (
    <SegmentedControl label="Theme">
      {THEME_OPTIONS.map(({ choice, label }) => {
        const isLocked = choice === 'dark' && !isPro;
        return (
          <Segment
            key={choice}
            label={label}
            accessibilityLabel={isLocked ? `${label}, needs Pro` : label}
            icon={isLocked ? Lock : undefined}
            isSelected={choice === themeChoice}
            onPress={isLocked ? onOpenPro : () => onSelect(choice)}
          />
        );
      })}
    </SegmentedControl>
  );
}
