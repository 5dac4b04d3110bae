import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors, sizes } from '../../theme';

const DOT_RADIUS = 5;
const DOT_CENTER_Y = sizes.touchTarget / 2;

interface TimelineRailProps {
  isFirst: boolean;
}

/** The dot and dotted line beside an entry. It is SVG because iOS cannot dot a single border. */
export const TimelineRail = ({ isFirst }: TimelineRailProps): ReactNode => (
  <View aria-hidden style={styles.rail}>
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line
        x1={DOT_RADIUS}
        x2={DOT_RADIUS}
        y1={isFirst ? DOT_CENTER_Y : 0}
        y2="100%"
        stroke={colors.accentBorder}
        strokeWidth={2}
        strokeDasharray="2 3"
      />
      <Circle
        cx={DOT_RADIUS}
        cy={DOT_CENTER_Y}
        r={DOT_RADIUS}
        fill={colors.accent}
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  rail: { width: 2 * DOT_RADIUS },
});
