import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isPerGangBox } from '../../domain/boxVolume';
import type { BoxSelection } from '../../domain/CalcInput';
import { describeBoxVolume, getBoxName } from '../../domain/text/describeBox';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';
import { Control } from '../common/Control';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { BoxDrawing, getDrawingName } from '../drawings/BoxDrawing';

/** The selection's fields are separate props, so that a change to the contents skips this row. */
interface BoxHeaderProps extends BoxSelection {
  onChooseBox: () => void;
  onOpenRingSheet: () => void;
}

export const BoxHeader = memo(function BoxHeader({
  onChooseBox,
  onOpenRingSheet,
  ...selection
}: BoxHeaderProps): ReactNode {
  const styles = useStyles();
  const boxName = getBoxName(selection);
  const boxVolume = describeBoxVolume(selection);
  const isExtended = selection.extensionVolumeIn3 > 0 || selection.boxGangCount > 1;
  return (
    <>
      <Control
        accessibilityLabel={`Change box, ${boxName}, ${boxVolume}`}
        onPress={onChooseBox}
        style={styles.identity}
      >
        <BoxDrawing name={getDrawingName(selection)} color="accent" />
        <View style={styles.labels}>
          <View style={styles.name}>
            <FittedText weight="bold" color="onPanel">
              {boxName}
            </FittedText>
            <Icon icon={ChevronDown} size={16} color="onPanel" />
          </View>
          <FittedText size="caption" color="onPanelMuted">
            {boxVolume}
          </FittedText>
        </View>
      </Control>
      <Control
        accessibilityLabel="Add ring or gang"
        onPress={onOpenRingSheet}
        style={styles.ringButton}
      >
        <Icon icon={isExtended ? Pencil : Plus} size={14} color="onPanel" />
        <FittedText weight="bold" color="onPanel">
          {isPerGangBox(selection.boxId) ? 'Gang' : 'Ring'}
        </FittedText>
      </Control>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labels: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  ringButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.md,
    backgroundColor: colors.panelRaised,
  },
}));
