import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  success: { icon: CircleCheck, durationMs: 2000 },
  info: { icon: Info, durationMs: 5000 },
  error: { icon: CircleAlert, durationMs: 6000 },
};

type NoticeTone = keyof typeof TONES;

interface NoticeProps {
  title?: string;
  tone: NoticeTone;
}

const Notice = ({ title, tone }: NoticeProps): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + 8 }]}>
      <View style={styles.notice}>
        <Icon icon={TONES[tone].icon} color={tone} />
        <AppText variant="rowTitle" style={styles.text}>
          {title}
        </AppText>
      </View>
    </View>
  );
};

/** Shows `text` briefly over the header. Taps pass through it. */
export function showNotice(text: string, tone: NoticeTone = 'success'): void {
  AccessibilityInfo.announceForAccessibility(text);
  Notifier.showNotification({
    title: text,
    Component: Notice,
    componentProps: { tone },
    duration: TONES[tone].durationMs,
    animationDuration: motion.transitionMs,
  });
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.controlGap,
    paddingBottom: spacing.gutter,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  text: { flexShrink: 1 },
});
