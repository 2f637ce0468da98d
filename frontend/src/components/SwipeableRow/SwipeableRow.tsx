import { useLayoutEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './SwipeableRow.styles';
import { SwipePanel, type SwipeAction } from './SwipePanel';

const TRIGGER_DISTANCE = 96;
/** Larger than the default, so that a slanted scroll does not start a swipe. */
const ACTIVATION_DISTANCE = 20;

interface SwipeableRowProps extends PropsWithChildren {
  /** Identifies the content. A change closes the row and discards the swipe in progress. */
  contentKey: string;
  /** Triggered by a swipe to the right. */
  leftAction?: SwipeAction;
  /** Triggered by a swipe to the left. */
  rightAction?: SwipeAction;
}

/** Triggers an action on release. Its springs follow the system's reduced-motion setting. */
export function SwipeableRow({
  contentKey,
  leftAction,
  rightAction,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const swipeable = useRef<SwipeableMethods>(null);
  const draggedContentKey = useRef<string>(null);

  // FlashList reuses a mounted row for another item.
  useLayoutEffect(() => swipeable.current?.reset(), [contentKey]);

  async function handleRelease(direction: SwipeDirection): Promise<void> {
    const action = direction === SwipeDirection.RIGHT ? leftAction : rightAction;
    if (draggedContentKey.current === contentKey) {
      await action?.onTrigger();
    }
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={Boolean(leftAction ?? rightAction)}
      containerStyle={styles.container}
      dragOffsetFromLeft={ACTIVATION_DISTANCE}
      dragOffsetFromRight={-ACTIVATION_DISTANCE}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      renderLeftActions={(_progress, translationX) =>
        leftAction && <SwipePanel action={leftAction} side="left" translationX={translationX} />
      }
      renderRightActions={(_progress, translationX) =>
        rightAction && <SwipePanel action={rightAction} side="right" translationX={translationX} />
      }
      onSwipeableOpenStartDrag={() => {
        draggedContentKey.current = contentKey;
      }}
      onSwipeableWillOpen={handleRelease}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
