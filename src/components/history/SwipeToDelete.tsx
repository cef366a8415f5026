import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { Control } from '../common/Control';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';

/** The share of the screen width from which a released swipe deletes. */
const LONG_SWIPE_RATIO = 0.5;
const ACTIVATION_DISTANCE = 10;

interface DeleteActionProps {
  name: string;
  onDelete: () => void;
}

function DeleteAction({ name, onDelete }: DeleteActionProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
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

interface SwipeToDeleteProps extends DeleteActionProps {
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

  // The swipeable does not report where the finger lifted, so a second gesture follows it.
  const longSwipe = Gesture.Pan()
    .withTestId(`swipe-${name}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && -translationX >= width * LONG_SWIPE_RATIO) onDelete();
    });

  return (
    <GestureDetector gesture={longSwipe} touchAction="pan-y">
      <View>
        <ReanimatedSwipeable
          childrenContainerStyle={styles.foreground}
          dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
          simultaneousWithExternalGesture={longSwipe}
          onSwipeableOpenStartDrag={() => onSwipedChange(true)}
          onSwipeableClose={() => onSwipedChange(false)}
          renderRightActions={() => <DeleteAction name={name} onDelete={onDelete} />}
        >
          {children}
        </ReanimatedSwipeable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  foreground: { backgroundColor: colors.surface },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, backgroundColor: colors.fail },
  button: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, width: 88 },
}));
