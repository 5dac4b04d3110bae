import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/commonMessages';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: 'accent' | 'error';
  action?: BannerAction;
  onDismiss?: () => void;
}

export const Banner = ({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  onDismiss,
}: BannerProps): ReactNode => (
  <Card
    tone={tone}
    role={tone === 'error' ? 'alert' : undefined}
    style={styles.banner}
  >
    <Icon icon={icon} color={tone} />
    <View style={styles.texts}>
      {title ? <AppText variant="rowTitle">{title}</AppText> : null}
      <AppText
        variant="metadata"
        color={title ? 'textSecondary' : 'textPrimary'}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="rowTitle" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
    {onDismiss && (
      <View style={styles.dismiss}>
        <IconButton
          icon={X}
          label={commonMessages.dismiss}
          color="textSecondary"
          size={18}
          onPress={onDismiss}
        />
      </View>
    )}
  </Card>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.cardGap,
  },
  texts: { flex: 1, gap: 3 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -6,
    marginBottom: -10,
  },
  dismiss: { margin: -12 },
});
