import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInitials } from '../../i18n/clientFormats';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';

interface ClientAvatarProps {
  name: string;
  size?: 'small' | 'large';
}

export const ClientAvatar = ({
  name,
  size = 'small',
}: ClientAvatarProps): ReactNode => (
  <View aria-hidden style={[styles.circle, styles[size]]}>
    <AppText
      variant={size === 'large' ? 'headline' : 'option'}
      color="accent"
      allowFontScaling={false}
    >
      {formatInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 1,
  },
  small: {
    width: 40,
    height: 40,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  large: {
    width: 64,
    height: 64,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
});
