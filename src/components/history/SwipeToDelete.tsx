import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { Control } from '../common/Control';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';

/** The share of the screen width from which a released swipe deletes. */
const LONG_SWIPE_RATIO = 0.5;

interface DeleteActionProps {
  name: string;
  translation: SharedValue<number>;
  /** Receives how far the row has moved, which the swipeable gives only to its actions. */
  swipeDistance: SharedValue<number>;
  onDelete: () => void;
}

function DeleteAction({
  name,
  translation,
  swipeDistance,
  onDelete,
}: DeleteActionProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  useAnimatedReaction(
    () => -translation.get(),
    (distance) => swipeDistance.set(distance),
  );
  return (
    <>
      <View style={[styles.backdrop, { width }]} />
      <Control accessibilityLabel={`Delete ${name}`} onPress={onDelete} style={styles.button}>
        <Icon icon={Trash} color="surface" />
        <FittedText size="caption" weight="bold" color="surface">
          Delete
        </FittedText>
      </Control>
    </>
  );
}

interface SwipeToDeleteProps {
  name: string;
  onDelete: () => void;
  onSwipedChange: (isSwiped: boolean) => void;
  children: ReactNode;
}

/** A short swipe to the left reveals Delete, and a long one deletes. */
export function SwipeToDelete({
  name,
  onDelete,
  onSwipedChange,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const swipeDistance = useSharedValue(0);

  function deleteAfterLongSwipe(): void {
    if (swipeDistance.get() >= width * LONG_SWIPE_RATIO) onDelete();
  }

  return (
    <ReanimatedSwipeable
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      onSwipeableWillOpen={deleteAfterLongSwipe}
      renderRightActions={(_progress, translation) => (
        <DeleteAction
          name={name}
          translation={translation}
          swipeDistance={swipeDistance}
          onDelete={onDelete}
        />
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  foreground: { backgroundColor: colors.surface },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, backgroundColor: colors.fail },
  button: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, width: 88 },
}));
