import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalOverlay } from '../../hooks/useModalOverlay';
import { commonMessages } from '../../i18n/commonMessages';
import { colors, motion, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ANIMATION = { duration: motion.transitionMs };

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SheetBackdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.72}
    accessibilityLabel={commonMessages.dismiss}
  />
);

const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, styles.background]} />
);

const SheetHandle = (): ReactNode => (
  <View style={styles.handle}>
    <View style={styles.handleIndicator} />
  </View>
);

/** Open while it is mounted. Its children must not contain a text input. */
export const Sheet = ({ title, onClose, children }: SheetProps): ReactNode => {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useModalOverlay(onClose);
  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // Without this, a sheet that unmounts before its opening animation would still open.
    return () => modal?.dismiss();
  }, []);

  const handleDismiss = (): void => {
    // The library also reports the closing animation that follows an unmount.
    if (modalRef.current) {
      onClose();
    }
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      topInset={insets.top + sizes.touchTarget}
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        role="dialog"
        onAccessibilityEscape={onClose}
        aria-label={title}
        stickyHeaderIndices={[0]}
      >
        <View>
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="headline"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={commonMessages.close}
              onPress={onClose}
            />
          </View>
        </View>
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.modal,
    borderTopRightRadius: radii.modal,
    backgroundColor: colors.surfaceModal,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.controlOutline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 8,
    paddingBottom: 6,
    backgroundColor: colors.surfaceModal,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
});
