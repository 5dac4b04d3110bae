import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface CardRowProps {
  title: string;
  /** Truncates a longer `title`. */
  titleLineCount?: number;
  subtitle?: string;
  /** Truncates a longer `subtitle`. */
  subtitleLineCount?: number;
  /** The accessibility label; `title` and `subtitle` by default. */
  label?: string;
  icon?: LucideIcon;
  /** Takes the position of `icon`, for an image or an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a radio option. */
  isSelected?: boolean;
  /** False for a row that acts in place. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export const CardRow = ({
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  label,
  icon,
  leading,
  trailing,
  isDestructive = false,
  isSelected,
  hasChevron = true,
  onPress,
}: CardRowProps): ReactNode => {
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          numberOfLines={titleLineCount}
          color={isDestructive ? 'error' : 'textPrimary'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="metadata"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isOption && <CheckMark isChecked={isSelected} />}
      {!isOption && hasChevron && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
});
