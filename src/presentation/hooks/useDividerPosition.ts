import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const INITIAL_PERCENT = 50;
/** A drag moves the divider after this horizontal distance; a vertical drag scrolls the screen. */
const DRAG_THRESHOLD = 6;

interface DividerPosition {
  /** From 0 at the left edge to 100. It follows the finger on the UI thread. */
  animatedPercent: SharedValue<number>;
  /** The value of `animatedPercent` after the last gesture. */
  percent: number;
  gesture: ComposedGesture;
  moveDivider: (percent: number) => void;
}

/** Moves a divider across a view of `width` by drag or tap. */
export function useDividerPosition(width: number): DividerPosition {
  const animatedPercent = useSharedValue(INITIAL_PERCENT);
  const [percent, setPercent] = useState(INITIAL_PERCENT);

  const gesture = useMemo(() => {
    const followTouch = ({ x }: { x: number }): void => {
      'worklet';
      animatedPercent.set(clamp((x / width) * 100, 0, 100));
    };
    const finishTouch = (event: { x: number }): void => {
      'worklet';
      followTouch(event);
      scheduleOnRN(setPercent, Math.round(animatedPercent.get()));
    };
    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(followTouch)
        .onEnd(finishTouch),
      Gesture.Tap().maxDistance(DRAG_THRESHOLD).onEnd(finishTouch),
    );
  }, [animatedPercent, width]);

  function moveDivider(newPercent: number): void {
    const clampedPercent = clamp(newPercent, 0, 100);
    animatedPercent.set(clampedPercent);
    setPercent(clampedPercent);
  }

  return { animatedPercent, percent, gesture, moveDivider };
}
