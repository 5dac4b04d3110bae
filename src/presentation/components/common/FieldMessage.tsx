import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  hint: { color: 'textSecondary', icon: undefined },
  warning: { color: 'accent', icon: TriangleAlert },
  error: { color: 'error', icon: CircleAlert },
} as const;

interface FieldMessageProps {
  text: string;
  tone?: keyof typeof TONES;
}

export const FieldMessage = ({
  text,
  tone = 'hint',
}: FieldMessageProps): ReactNode => {
  const { color, icon } = TONES[tone];
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={color} size={17} />}
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        variant="metadata"
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1, minWidth: 0 },
});
