import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from './routes';
import { Control } from '../components/common/Control';
import { FittedText } from '../components/common/FittedText';
import { Icon } from '../components/common/Icon';
import { createStylesHook } from '../theme/createStylesHook';
import { RADII, SPACING } from '../theme/tokens';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Calculator,
  History: RotateCcwClock,
  Settings,
};

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, insetStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Control
            key={key}
            role={TAB_ROLE}
            accessibilityLabel={name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                icon={TAB_ICONS[name as keyof TabRoutes]}
                size={22}
                color={isSelected ? 'onAccent' : 'textMuted'}
              />
            </View>
            <FittedText
              size="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {name}
            </FittedText>
          </Control>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: SPACING.xs },
  pill: {
    paddingHorizontal: 18,
    paddingVertical: 3,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
