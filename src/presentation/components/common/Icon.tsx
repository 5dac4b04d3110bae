import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, sizes, type ColorName } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Icon = ({
  icon: Glyph,
  color = 'accent',
  size = sizes.icon,
}: IconProps): ReactNode => (
  <View aria-hidden>
    <Glyph color={colors[color]} size={size} strokeWidth={sizes.iconStroke} />
  </View>
);
