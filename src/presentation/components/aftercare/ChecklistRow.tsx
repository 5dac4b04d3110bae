import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { AppText } from '../common/AppText';
import { CheckMark } from '../common/CheckMark';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ChecklistRowProps {
  text: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Takes the position of the check mark. */
  icon?: LucideIcon;
  /** Colours `icon` and emphasises `text`. */
  color?: ColorName;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A checkbox, or another row whose text aligns with that of the checkboxes around it. */
export const ChecklistRow = ({
  text,
  isChecked,
  icon,
  color,
  trailing,
  onPress,
}: ChecklistRowProps): ReactNode => {
  const isCheckbox = isChecked !== undefined;
  const content = (
    <>
      <View style={styles.leading}>
        {isCheckbox && <CheckMark isChecked={isChecked} />}
        {icon && <Icon icon={icon} color={color} />}
      </View>
      <AppText
        variant={color ? 'rowTitle' : 'body'}
        color={isChecked ? 'textSecondary' : color}
        style={[styles.text, !trailing && styles.lastText]}
      >
        {text}
      </AppText>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={isChecked}
          label={text}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    minHeight: sizes.control,
    paddingLeft: spacing.cardPadding,
    paddingVertical: 10,
  },
  leading: { width: 26, alignItems: 'center' },
  text: { flex: 1 },
  lastText: { paddingRight: 12 },
});
