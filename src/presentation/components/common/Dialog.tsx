import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { DialogRequest } from '../../hooks/useDialog';
import { useModalOverlay } from '../../hooks/useModalOverlay';
import { commonMessages } from '../../i18n/commonMessages';
import { colors, motion, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useCloseOnRouteChange } from '../../hooks/useCloseOnRouteChange';

const INPUT_DELAY_MS = 300;

interface DialogProps extends DialogRequest<unknown> {
  /** `choiceIndex` is undefined if the user cancels. */
  onClose: (choiceIndex?: number) => void;
}

/** Not a `Modal`, so that a picker or a share sheet can open as soon as it closes. Open it with `useDialog`. */
export const Dialog = ({
  title,
  message,
  choices,
  cancelLabel = commonMessages.cancel,
  onClose,
}: DialogProps): ReactNode => {
  useModalOverlay(onClose);
  useCloseOnRouteChange(onClose);

  // The second tap of a double tap must not answer a dialog that is still fading in.
  const [hasAppeared, setHasAppeared] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasAppeared(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const isDestructive = choices.some(
    choice => choice.variant === 'destructive',
  );
  return (
    <Animated.View
      entering={FadeIn.duration(motion.transitionMs)}
      accessibilityViewIsModal
      style={styles.scrim}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={styles.dialog}
        >
          <View
            style={[styles.badge, isDestructive && styles.destructiveBadge]}
          >
            <Icon
              icon={isDestructive ? TriangleAlert : CircleQuestionMark}
              color={isDestructive ? 'error' : 'accent'}
              size={24}
            />
          </View>
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          <View style={[styles.buttons, !hasAppeared && styles.inert]}>
            {choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => onClose(index)}
              />
            ))}
            <Button
              label={cancelLabel}
              variant="secondary"
              style={styles.cancel}
              onPress={onClose}
            />
          </View>
        </View>
      </ScrollView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 10,
    padding: spacing.gutter,
    borderRadius: radii.modal,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceModal,
  },
  badge: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  destructiveBadge: {
    borderColor: colors.errorBorder,
    backgroundColor: colors.errorSurface,
  },
  buttons: { gap: spacing.controlGap, paddingTop: 10 },
  inert: { pointerEvents: 'none' },
  cancel: { borderWidth: 1, borderColor: colors.outline },
});
