import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { StoredImage } from '../../../domain/entities/image';
import { useDividerPosition } from '../../hooks/useDividerPosition';
import { galleryMessages } from '../../i18n/galleryMessages';
import { colors, radii, sizes } from '../../theme';
import { Icon } from '../common/Icon';
import { ImageBadge } from '../images/ImageBadge';
import { StoredImageView } from '../images/StoredImageView';
import { getFrameAspectRatio } from './frameAspectRatio';

const messages = galleryMessages.comparison;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_PERCENT = 10;

interface ComparisonSliderProps {
  beforeImage: StoredImage;
  afterImage: StoredImage;
}

export const ComparisonSlider = ({
  beforeImage,
  afterImage,
}: ComparisonSliderProps): ReactNode => {
  const [width, setWidth] = useState(0);
  const { animatedPercent, percent, gesture, moveDivider } =
    useDividerPosition(width);
  const beforeStyle = useAnimatedStyle(() => ({
    width: `${animatedPercent.get()}%`,
  }));

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveDivider(percent + direction * STEP_PERCENT);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={messages.slider}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={messages.formatSliderValue(percent)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio: getFrameAspectRatio(afterImage) }]}
      >
        <StoredImageView
          image={afterImage}
          resolution="full"
          style={styles.image}
        >
          <ImageBadge label={messages.after} side="right" />
        </StoredImageView>
        <Animated.View style={[styles.before, beforeStyle]}>
          <View style={styles.clip}>
            <StoredImageView
              image={beforeImage}
              resolution="full"
              style={[styles.image, { width }]}
            >
              <ImageBadge label={messages.before} />
            </StoredImageView>
          </View>
          <View style={styles.divider} />
          <View style={styles.handle}>
            <Icon icon={ChevronsLeftRight} color="textOnAccent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  image: { flex: 1, borderRadius: 0 },
  before: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -1,
    width: 2,
    backgroundColor: colors.textPrimary,
  },
  handle: {
    alignSelf: 'flex-end',
    left: sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
});
