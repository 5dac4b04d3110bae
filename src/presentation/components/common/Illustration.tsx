import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import illustrations from '../../../assets/illustrations.json';
import { colors } from '../../theme';

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export const Illustration = ({ name, size }: IllustrationProps): ReactNode => (
  <View aria-hidden>
    <SvgXml
      xml={illustrations[name]}
      width={size}
      height={size}
      color={colors.accent}
    />
  </View>
);
