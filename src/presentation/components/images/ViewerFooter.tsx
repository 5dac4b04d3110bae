import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { imageMessages } from '../../i18n/imageMessages';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';

interface ViewerFooterProps {
  index: number;
  imageCount: number;
  onIndexChange: (index: number) => void;
  children: ReactNode;
}

/** Its buttons page for those who cannot swipe, such as users of a screen reader. */
export const ViewerFooter = ({
  index,
  imageCount,
  onIndexChange,
  children,
}: ViewerFooterProps): ReactNode => {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.controlGap;
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.button}>
        {index > 0 && (
          <IconButton
            icon={ChevronLeft}
            label={imageMessages.viewer.previous}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.button}>
        {index < imageCount - 1 && (
          <IconButton
            icon={ChevronRight}
            label={imageMessages.viewer.next}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // An overlay, so that captions of different lengths do not resize the pager.
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.controlGap,
    backgroundColor: colors.scrim,
  },
  button: { width: sizes.touchTarget },
  content: { flex: 1, alignSelf: 'center', gap: 2 },
});
