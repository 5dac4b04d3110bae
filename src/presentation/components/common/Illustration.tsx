import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import illustrations from '../../../assets/illustrations.json';
import { colors, type ColorName } from '../../theme';

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  color?: ColorName;
}

export const Illustration = ({
  name,
  size,
  color = 'accent',
}: IllustrationProps): ReactNode => (
  <View aria-hidden>
    <SvgXml
      xml={illustrations[name]}
      width={size}
      height={size}
      color={colors[color]}
    />
  </View>
);
